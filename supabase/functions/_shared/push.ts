import { httpPushSender, type PushSender } from './pushSender.ts';

/** To deliver through a vendor's SDK, put another PushSender here. */
export const pushSender: PushSender = httpPushSender(Deno.env.get('PUSH_URL'), Deno.env.get('PUSH_SECRET'));
