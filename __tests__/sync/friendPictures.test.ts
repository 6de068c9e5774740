import { openNodeServices } from '@/dev/nodeServices';
import { cacheFriendPicture, forgetFriendPictures, friendPicturePath } from '@/lib/photos/friendPictures';

test('the oldest of friends’ photos make room, and one friend’s can be forgotten alone', async () => {
  const services = await openNodeServices();
  const paths = ['mara', 'mara', 'theo', 'june'].map((owner, index) => friendPicturePath(owner, `p${index}`, 'full'));
  const thirtyMegabytes = new Uint8Array(30 * 2 ** 20);

  for (const path of paths) await cacheFriendPicture(services, path, thirtyMegabytes);
  expect(await services.files.list('friends')).toEqual(paths.slice(1));

  await forgetFriendPictures(services, (owner, picture) => owner === 'theo' && picture === 'p2');
  expect(await services.files.list('friends')).toEqual([paths[1], paths[3]]);
});
