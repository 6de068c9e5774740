// Calls into a browser Worker as if its functions were local. Only .web.ts twins and their workers import this.

type Jobs = Record<string, (...args: never[]) => unknown>;

interface Request {
  id: number;
  name: string;
  args: never[];
}

type Reply = { id: number; result: unknown } | { id: number; failure: string };

export type CallWorker<J extends Jobs> = <Name extends keyof J & string>(
  name: Name,
  ...args: Parameters<J[Name]>
) => Promise<Awaited<ReturnType<J[Name]>>>;

/** The worker starts on the first call. If it dies, the calls in flight fail and the next one starts another. */
export function connectWorker<J extends Jobs>(start: () => Worker): CallWorker<J> {
  const waiting = new Map<number, (reply: Reply) => void>();
  let worker: Worker | undefined;
  let calls = 0;

  function settle(reply: Reply) {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
  }

  function open(): Worker {
    const opened = start();
    opened.onmessage = ({ data }: MessageEvent<Reply>) => settle(data);
    opened.onerror = () => {
      opened.terminate();
      worker = undefined;
      for (const id of waiting.keys()) settle({ id, failure: 'The worker stopped.' });
    };
    return opened;
  }

  return async <Name extends keyof J & string>(
    name: Name,
    ...args: Parameters<J[Name]>
  ): Promise<Awaited<ReturnType<J[Name]>>> => {
    const id = calls++;
    (worker ??= open()).postMessage({ id, name, args });
    const reply = await new Promise<Reply>((resolve) => waiting.set(id, resolve));
    if ('failure' in reply) throw new Error(reply.failure);
    return reply.result as Awaited<ReturnType<J[Name]>>;
  };
}

/** The worker's side. */
export function serveJobs(jobs: Jobs): void {
  self.onmessage = async ({ data: { id, name, args } }: MessageEvent<Request>) => {
    try {
      self.postMessage({ id, result: await jobs[name](...args) } satisfies Reply);
    } catch (error) {
      self.postMessage({ id, failure: String(error) } satisfies Reply);
    }
  };
}
