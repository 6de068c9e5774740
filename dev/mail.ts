import { setTimeout as sleep } from 'node:timers/promises';
import { localSupabase, serverLog } from './localSupabase';

/** Oldest first. The Docker-based CLI catches mail in Mailpit; without that it goes to the log that `status` names. */
async function mailTo(email: string): Promise<string[]> {
  const { mailpitUrl } = localSupabase();
  if (mailpitUrl) {
    const reply = await fetch(`${mailpitUrl}/api/v1/search?query=${encodeURIComponent(`to:${email}`)}`);
    const { messages }: { messages: { Snippet: string }[] } = await reply.json();
    return messages.map((message) => message.Snippet).reverse();
  }
  return serverLog().split(`To: ${email}\n`).slice(1);
}

/** Runs `send`, and returns the code in the e-mail that it caused. */
export async function codeSentBy(email: string, send: () => Promise<unknown>): Promise<string> {
  const earlier = (await mailTo(email)).length;
  await send();
  for (let attempt = 0; attempt < 50; attempt++) {
    const code = (await mailTo(email)).at(earlier)?.match(/\b\d{6}\b/)?.[0];
    if (code) return code;
    await sleep(200);
  }
  throw new Error(`No code reached ${email}.`);
}
