import { callerOf, serviceRpc } from '../_shared/clients.ts';
import { serveJson } from '../_shared/http.ts';
import { readRequest } from './request.ts';

// Pushes wait in the outbox for send-pushes, so that a slow one never holds up the sender.
serveJson(async (body, request) => {
  const { id: sender } = await callerOf(request);
  return { refusals: await serviceRpc('deliver_recommendations', { ...readRequest(body), sender }) };
});
