import { callerOf, serviceRpc } from '../_shared/clients.ts';
import { Refusal, serveJson } from '../_shared/http.ts';

const MOST_PREFIXES = 5000;

const isPrefix = (value: unknown) => typeof value === 'string' && /^[0-9a-f]{5}$/.test(value);

// Anything longer than a prefix is refused, so that not even a faulty client can hand over whole hashes.
serveJson(async ({ prefixes }, request) => {
  const seeker = await callerOf(request);
  if (!Array.isArray(prefixes) || prefixes.length > MOST_PREFIXES || !prefixes.every(isPrefix)) {
    throw new Refusal(400, 'bad_request');
  }
  return { entries: await serviceRpc('contact_buckets', { seeker: seeker.id, prefixes: [...new Set(prefixes)] }) };
});
