import sharp from 'sharp';
import { signedOutDevice, signUpDevice, type AccountDevice } from '@/dev/accounts';
import { codeSentBy } from '@/dev/mail';
import { serverSql } from '@/dev/serverSql';
import { setAvatar } from '@/lib/account/avatars';
import { sendCode, verifyCode } from '@/lib/account/login';
import { closeAccount } from '@/lib/account/standing';
import type { LatLng } from '@/lib/base/types';
import { refreshInbox } from '@/lib/inbox/cache';
import { unsentMarks } from '@/lib/inbox/marks';
import { queueRecommendation, readOffer, unsentRecommendations } from '@/lib/inbox/sending';
import { addWithTips } from '@/lib/inbox/tips';
import { STARTER_LIST_ID } from '@/lib/lists/lists';
import { follow } from '@/lib/people/follows';
import { react, unsentReactions } from '@/lib/people/reactions';
import { syncOnce } from '@/lib/sync/run';
import { writeLists, writeMeals } from './journals';
import { dishPicture } from './pictures/dishes';
import { openNeighbourhood, type Neighbourhood, type PlaceName } from './places';
import { FOLLOWS, HANDLES, loginOf, MEALS, PEOPLE, REACTIONS, RECOMMENDATIONS, type Handle } from './story';

type Diner = AccountDevice & { reviewIds: Map<PlaceName, string> };

/** By code, since whoever tried the demo may have changed a password. */
async function deleteEarlierAccounts(): Promise<void> {
  const emails = HANDLES.map((handle) => loginOf(handle).email);
  for (const { email } of await serverSql('select email from auth.users where email = any($1)', [emails])) {
    const { services } = await signedOutDevice();
    const code = await codeSentBy(email, () => sendCode(services, email, 'signIn'));
    await closeAccount(services, (await verifyCode(services, email, 'signIn', code)).id);
  }
}

async function signUpDiner(handle: Handle, places: Neighbourhood): Promise<Diner> {
  const { displayName, avatar } = PEOPLE[handle];
  const account = await signUpDevice({ ...loginOf(handle), handle, displayName });
  const { services, person } = account;
  if (avatar)
    await setAvatar(
      services,
      person.id,
      await sharp(await dishPicture(avatar))
        .resize(320, 320)
        .toBuffer(),
    );
  const reviewIds = await writeMeals(services, MEALS[handle], places);
  await syncOnce(services);
  return { ...account, reviewIds };
}

async function befriend(diners: Record<Handle, Diner>, places: Neighbourhood): Promise<void> {
  for (const [follower, followee] of FOLLOWS) await follow(diners[follower].services, diners[followee].person);
  for (const [from, emoji, author, place] of REACTIONS) {
    await react(diners[from].services, diners[author].reviewIds.get(place)!, emoji);
    await unsentReactions.flush(diners[from].services);
  }
  for (const [from, place, message] of RECOMMENDATIONS) {
    const { services, reviewIds } = diners[from];
    const offer = await readOffer(services.db, [places[place]], reviewIds.get(place));
    await queueRecommendation(services, offer, [diners.noor.person], message);
    await unsentRecommendations.flush(services);
  }
}

/** Spreads an Inbox over the last few days, with the newest of each kind unread. */
const ageInbox = (userId: string) =>
  serverSql(
    `update inbox_items set created_at = now() - age ^ 3 * interval '2 hours', read = age > 1
     from (select id, row_number() over (partition by kind order by position desc) as age
           from inbox_items where user_id = $1) aged
     where aged.id = inbox_items.id`,
    [userId],
  );

/** Makes the demo's accounts afresh and lives out their story, through the app's own code. */
export async function fillDemo(centre: LatLng, timezone: string): Promise<void> {
  await deleteEarlierAccounts();
  const places = await openNeighbourhood(centre, timezone);
  const signedUp = await Promise.all(HANDLES.map((handle) => signUpDiner(handle, places)));
  const diners = Object.fromEntries(signedUp.map((diner) => [diner.person.handle, diner])) as Record<Handle, Diner>;
  await befriend(diners, places);

  const { services, person } = diners.noor;
  const [[, accepted]] = RECOMMENDATIONS;
  await writeLists(services, places);
  await refreshInbox(services);
  await services.db.write((tx) => addWithTips(tx, STARTER_LIST_ID, places[accepted]));
  await unsentMarks.flush(services);
  await syncOnce(services);
  await ageInbox(person.id);
}
