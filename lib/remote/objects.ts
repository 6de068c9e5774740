import { isRefusal, unwrap } from './calls';
import { TRANSFER_LIMIT_MS, type Remote } from './client';

/** Objects never change, so one that is already there, after a lost reply, counts as uploaded. */
export async function uploadJpeg(remote: Remote, bucket: string, key: string, bytes: Uint8Array): Promise<void> {
  // React Native sends an ArrayBuffer as it is, but not a Blob made from one.
  const body = new Uint8Array(bytes).buffer;
  const request = remote.storage.from(bucket).upload(key, body, { contentType: 'image/jpeg' });
  try {
    await unwrap(request, undefined, TRANSFER_LIMIT_MS);
  } catch (error) {
    if (!(isRefusal(error) && (error.status === 409 || error.code === '409'))) throw error;
  }
}

async function fetchBytes(remote: Remote, url: string, signal?: AbortSignal) {
  try {
    const response = await remote.fetchSigned(url, signal);
    if (!response.ok) return { error: { message: response.statusText, status: response.status } };
    return { data: new Uint8Array(await response.arrayBuffer()), error: null };
  } catch (error) {
    return { error: { message: String(error) } };
  }
}

/** Reads through a signed URL. An expired URL has no status of its own, so any refused load is signed again, once. */
export async function downloadObject(
  remote: Remote,
  bucket: string,
  key: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const sign = async () => (await unwrap(remote.storage.from(bucket).createSignedUrl(key, 300), signal)).signedUrl;
  const load = (url: string) => unwrap(fetchBytes(remote, url, signal), signal, TRANSFER_LIMIT_MS);
  return load(await sign()).catch(async (error) => {
    if (!isRefusal(error)) throw error;
    return load(await sign());
  });
}
