const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'authorization, apikey, content-type, x-client-info',
  'Access-Control-Allow-Methods': 'POST, OPTIONS',
  'Access-Control-Max-Age': '7200',
};

/** Thrown by a handler to say no. The app receives the status and the code. */
export class Refusal extends Error {
  readonly status: number;

  constructor(status: number, code: string) {
    super(code);
    this.status = status;
  }
}

const reply = (body: unknown, status = 200) => Response.json(body, { status, headers: CORS });

export type Body = Record<string, unknown>;

async function readBody(request: Request): Promise<Body> {
  const body: unknown = await request.json().catch(() => null);
  if (typeof body !== 'object' || body === null || Array.isArray(body)) throw new Refusal(400, 'bad_request');
  return body as Body;
}

/** Serves a function that is posted a JSON object and answers with JSON. */
export function serveJson(handle: (body: Body, request: Request) => Promise<unknown>): void {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: CORS });
    if (request.method !== 'POST') return reply({ code: 'method_not_allowed' }, 405);
    try {
      return reply((await handle(await readBody(request), request)) ?? {});
    } catch (error) {
      if (error instanceof Refusal) return reply({ code: error.message }, error.status);
      // The message alone: a database error's details can quote what the user sent.
      console.error(error instanceof Error ? error.message : 'Unknown failure');
      return reply({ code: 'failed' }, 500);
    }
  });
}
