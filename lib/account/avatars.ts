import { needRemote, unwrap } from '@/lib/remote/calls';
import { downloadObject, uploadJpeg } from '@/lib/remote/objects';
import type { Services } from '@/lib/services';
import { fetchProfile, updateProfile } from './profile';

const BUCKET = 'avatars';
const FOLDER = 'avatars';

const pathOf = (avatarKey: string) => `${FOLDER}/${avatarKey}`;

/** Null takes the avatar away. The one before it leaves the server. */
export async function setAvatar(services: Services, id: string, jpeg: Uint8Array | null): Promise<void> {
  const remote = needRemote(services);
  const previous = (await fetchProfile(services, id))?.avatarKey;
  const key = `${id}/${services.newId()}.jpg`;
  if (jpeg) {
    await uploadJpeg(remote, BUCKET, key, jpeg);
    await services.files.write(pathOf(key), jpeg);
  }
  await updateProfile(services, id, { avatar_key: jpeg && key });
  if (previous) await unwrap(remote.storage.from(BUCKET).remove([previous]));
}

/** An address for anyone's avatar. A new avatar has a new key, so each is fetched once and then shows offline. */
export async function avatarUri(services: Services, avatarKey: string): Promise<string | null> {
  const { files } = services;
  const path = pathOf(avatarKey);
  if (!(await files.exists(path)))
    await files.write(path, await downloadObject(needRemote(services), BUCKET, avatarKey));
  return files.uri(path);
}

export const clearAvatars = async ({ files }: Services): Promise<void> => files.remove(await files.list(FOLDER));
