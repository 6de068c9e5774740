import { callerOf, serviceRpc } from '../_shared/clients.ts';
import { serveJson } from '../_shared/http.ts';
import { pushSender } from '../_shared/push.ts';
import { emptyOutbox, type Outbox } from './outbox.ts';

const outbox: Outbox = {
  lease: (size) => serviceRpc('lease_pushes', { size }),
  finish: (ids) => serviceRpc('finish_pushes', { ids }),
};

const isTimedSweep = (request: Request) =>
  request.headers.get('Authorization') === `Bearer ${Deno.env.get('SUPABASE_SERVICE_ROLE_KEY')}`;

// The caller chooses nothing and is told nothing: it only says that there may be pushes to send.
serveJson(async (_body, request) => {
  if (!isTimedSweep(request)) await callerOf(request);
  await emptyOutbox(outbox, pushSender);
});
