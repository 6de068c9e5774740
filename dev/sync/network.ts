export interface Sent {
  method: string;
  /** Such as `/rest/v1/rpc/sync_push`. */
  path: string;
  body: RequestInit['body'];
}

/** `pass` sends the request on, as it is or with another body. */
export type Meddler = (pass: (body?: Sent['body']) => Promise<Response>, request: Sent) => Promise<Response>;

export const unreachable = (): Promise<Response> => Promise.reject(new TypeError('Network request failed'));

/** The server does the work, and the phone never hears. */
export const loseReply = async (pass: () => Promise<Response>): Promise<Response> => {
  await (await pass()).arrayBuffer();
  return unreachable();
};

export const answerWith = (status: number) => async (): Promise<Response> =>
  Response.json({ message: 'Refused', statusCode: String(status) }, { status });

export type Network = ReturnType<typeof createNetwork>;

/** One device's connection to the real server, to be watched, cut or meddled with. */
export function createNetwork() {
  const sent: Sent[] = [];
  let rules: { path: string; meddle: Meddler; times: number }[] = [];

  const send: typeof fetch = (address, init) => {
    const request = { method: init?.method ?? 'GET', path: new URL(String(address)).pathname, body: init?.body };
    const pass = (body = init?.body) => fetch(address, { ...init, body });
    sent.push(request);
    const rule = rules.find(({ path, times }) => times > 0 && request.path.includes(path));
    if (!rule) return pass();
    rule.times--;
    return rule.meddle(pass, request);
  };

  return {
    fetch: send,
    /** For every request whose path has this in it. */
    on: (path: string, meddle: Meddler) => void rules.push({ path, meddle, times: Infinity }),
    once: (path: string, meddle: Meddler) => void rules.push({ path, meddle, times: 1 }),
    mend: () => void (rules = []),
    /** The requests since this was last called. */
    takeSent: () => sent.splice(0),
  };
}
