import { callerOf, serviceRpc } from '../_shared/clients.ts';
import { Refusal, serveJson } from '../_shared/http.ts';
import { pushSender } from '../_shared/push.ts';

const TOKEN = /^[!-~]{16,1024}$/;

serveJson(async ({ platform, value }, request) => {
  const { id: account } = await callerOf(request);
  if ((platform !== 'ios' && platform !== 'android') || typeof value !== 'string' || !TOKEN.test(value))
    throw new Refusal(400, 'bad_token');
  await serviceRpc('keep_push_token', { account, device_platform: platform, device_token: value });
  await pushSender.register({ platform, value });
});
