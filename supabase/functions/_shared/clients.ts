import { createClient, isAuthRetryableFetchError, type User } from 'npm:@supabase/supabase-js@2.109.0';
import { Refusal } from './http.ts';

/** Passes by row-level security, so a function checks its caller before it uses this. */
export const service = createClient(Deno.env.get('SUPABASE_URL')!, Deno.env.get('SUPABASE_SERVICE_ROLE_KEY')!, {
  auth: { persistSession: false, autoRefreshToken: false },
});

/** The signed-in user behind a request. Auth is asked, so the token of a deleted account is refused. */
export async function callerOf(request: Request): Promise<User> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer /i, '');
  if (!token) throw new Refusal(401, 'signed_out');
  const { data, error } = await service.auth.getUser(token);
  if (isAuthRetryableFetchError(error)) throw error;
  if (!data.user) throw new Refusal(401, 'signed_out');
  return data.user;
}

/** Calls a database function with the service's rights. Its `raise exception 'code'` reaches the app as that code. */
export async function serviceRpc<T = void>(name: string, args: object = {}): Promise<T> {
  const { data, error } = await service.rpc(name, args);
  if (error) throw error.code === 'P0001' ? new Refusal(422, error.message) : new Error(`${name}: ${error.code}`);
  return data;
}
