import { callerOf, service, serviceRpc } from '../_shared/clients.ts';
import { serveJson } from '../_shared/http.ts';

async function removeObjects(account: string): Promise<void> {
  const batches = await serviceRpc<{ bucket: string; keys: string[] }[]>('account_objects', { account });
  for (const { bucket, keys } of batches) {
    const { error } = await service.storage.from(bucket).remove(keys);
    if (error) throw error;
  }
  if (batches.length > 0) await removeObjects(account);
}

// The login goes last, and every row with it, so a deletion that is cut short can always be asked for again.
serveJson(async (_body, request) => {
  const { id: account } = await callerOf(request);
  await serviceRpc('begin_closing_account', { account });
  await removeObjects(account);
  const { error } = await service.auth.admin.deleteUser(account);
  if (error) throw error;
});
