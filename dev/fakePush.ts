import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { PushKind, PushPayload, PushToken } from '@/supabase/functions/_shared/pushSender';
import { localSupabase } from './localSupabase';

interface RecordedPush {
  userId: string;
  kind: PushKind;
  payload: PushPayload;
}

type Call = ({ call: 'send' } & RecordedPush) | { call: 'register'; token: PushToken };

interface FakePushSender {
  /** `fail` answers 503, and `hang` never answers. */
  mode: 'deliver' | 'fail' | 'hang';
  sent: RecordedPush[];
  /** What came while it was failing or hanging. */
  lost: RecordedPush[];
  registered: PushToken[];
  close(): Promise<void>;
}

/** Stands at the local functions' PUSH_URL, and records what they would have sent to phones. */
export async function startFakePushSender(onSend?: (push: RecordedPush) => void): Promise<FakePushSender> {
  const server = createServer(async (request, response) => {
    const call = (await json(request).catch(() => null)) as Call | null;
    if (call?.call === 'register') fake.registered.push(call.token);
    else if (call?.call !== 'send') return void response.writeHead(400).end();
    else if (fake.mode !== 'deliver') fake.lost.push(call);
    else {
      fake.sent.push(call);
      onSend?.(call);
    }
    if (fake.mode !== 'hang') response.writeHead(fake.mode === 'fail' ? 503 : 204, { Connection: 'close' }).end();
  });
  const fake: FakePushSender = {
    mode: 'deliver',
    sent: [],
    lost: [],
    registered: [],
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  await once(server.listen(localSupabase().pushPort, '127.0.0.1'), 'listening');
  return fake;
}
