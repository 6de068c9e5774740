import { callerOf, serviceRpc } from '../_shared/clients.ts';
import { Refusal, serveJson } from '../_shared/http.ts';

const E164 = /^\+[1-9]\d{5,18}$/;

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

// The number goes no further than this function, and is never logged. Null removes it.
serveJson(async ({ number }, request) => {
  const owner = await callerOf(request);
  if (number !== null && (typeof number !== 'string' || !E164.test(number))) throw new Refusal(400, 'bad_request');
  await serviceRpc('keep_number_hash', { owner: owner.id, number_hash: number && (await sha256(number)) });
});
