import { createHash } from 'node:crypto';
import { signedOutDevice } from '@/dev/accounts';
import { serverSql } from '@/dev/serverSql';
import { fetchDiscovery, removeOwnNumber, saveOwnNumber, setFindable } from '@/lib/people/discovery';
import { block, follow, unfollow } from '@/lib/people/follows';
import { dismissSuggestion, markSuggestionsRead, readSuggestions } from '@/lib/people/suggestions';
import { invoke, rpc, unwrap } from '@/lib/remote/calls';
import { check, personOn, someDigits } from './support/friends';
import { openPhone, type Phone } from './support/phones';

const hashOf = (text: string) => createHash('sha256').update(text).digest('hex');
const idsFound = async (...args: Parameters<typeof check>) => (await check(...args)).matches.map(({ id }) => id);

let mara: Phone;
let theo: Phone;
beforeEach(async () => void ([mara, theo] = [await openPhone(), await openPhone()]));

test('contacts are matched by number or address under their saved name, and only sorted prefixes are sent', async () => {
  const june = await openPhone();
  const digits = someDigits(8);
  await saveOwnNumber(theo, `+61 4${digits}`, 'SG');
  const progress: number[] = [];
  const pasted = `Theo Work 04${digits}\nAunt June ${june.account.email.toUpperCase()}\nDentist dentist@example.com\nVoicemail 121`;

  expect(await check(mara, pasted, 'AU', (share) => progress.push(share))).toMatchObject({ checked: 3, skipped: 1 });
  expect(await readSuggestions(mara.db)).toMatchObject([
    { ...personOn(june), contactName: 'Aunt June', matchedBy: 'email', read: false },
    { ...personOn(theo), contactName: 'Theo Work', matchedBy: 'phone' },
  ]);
  expect(progress).not.toEqual([]);
  const prefixes = [`+614${digits}`, june.account.email, 'dentist@example.com'].map((form) => hashOf(form).slice(0, 5));
  expect(
    mara.network
      .takeSent()
      .map(({ body }) => body)
      .sort(),
  ).toEqual([JSON.stringify({ prefixes: prefixes.sort() }), '{}']);
});

test.each([
  ['+54 11 2', '+549112'],
  ['+52 1 55 1', '+52551'],
  ['+55 11 8', '+551198'],
])('%s… and %s… find each other', async (one, other) => {
  const digits = someDigits(7);
  await saveOwnNumber(theo, one + digits, 'GB');
  await saveOwnNumber(mara, other + digits, 'GB');
  expect(await idsFound(mara, other + digits)).toEqual([theo.id]);
  expect(await idsFound(theo, one + digits)).toEqual([mara.id]);
});

test('someone who only shares a bucket is no match', async () => {
  const neighbour = hashOf('dentist@example.com').slice(0, 5).padEnd(64, '0');
  await serverSql('update contact_hashes set hash = $2 where user_id = $1', [theo.id, neighbour]);
  const reply = await invoke<{ entries: object[] }>(mara.remote, 'match-contacts', {
    prefixes: [neighbour.slice(0, 5)],
  });
  expect(reply.entries).toContainEqual(expect.objectContaining({ hash: neighbour, userId: theo.id }));
  expect(await idsFound(mara, 'dentist@example.com')).toEqual([]);
});

test('oneself, the followed and the blocked, either way, are left out', async () => {
  const [followed, blocked, blocker] = [await openPhone(), await openPhone(), await openPhone()];
  await follow(await openPhone(mara.account), personOn(followed));
  await block(mara, personOn(blocked));
  await block(blocker, personOn(mara));
  const everyone = [mara, theo, followed, blocked, blocker].map(({ account }) => account.email).join('\n');
  expect(await idsFound(mara, everyone)).toEqual([theo.id]);
});

test('checking again repeats no suggestion, and brings back none that was dealt with', async () => {
  const suggested = () => check(mara, theo.account.email).then(() => readSuggestions(mara.db));
  await suggested();
  await markSuggestionsRead(mara);
  expect(await suggested()).toMatchObject([{ id: theo.id, read: true }]);

  await dismissSuggestion(mara, theo.id);
  expect(await suggested()).toEqual([]);
  await dismissSuggestion(mara, theo.id, false);
  expect(await suggested()).toHaveLength(1);

  await follow(mara, personOn(theo));
  await unfollow(mara, personOn(theo));
  expect(await suggested()).toEqual([]);
});

test('a user can change or remove their number, and stop being found', async () => {
  const [first, second] = [`+4474${someDigits(8)}`, `+4475${someDigits(8)}`];
  await expect(saveOwnNumber(theo, '12', 'GB')).rejects.toThrow('people.discovery.badNumber');
  await saveOwnNumber(theo, first, 'GB');
  await saveOwnNumber(theo, second, 'GB');
  expect([await idsFound(mara, first), await idsFound(mara, second)]).toEqual([[], [theo.id]]);

  await setFindable(theo, false);
  expect(await fetchDiscovery(theo)).toEqual({ findable: false, hasNumber: true });
  expect(await idsFound(mara, `${second} ${theo.account.email}`)).toEqual([]);

  await setFindable(theo, true);
  await removeOwnNumber(theo);
  expect([await idsFound(mara, second), await idsFound(mara, theo.account.email)]).toEqual([[], [theo.id]]);
});

test('only the present, confirmed address finds a user', async () => {
  const changed = `new.${theo.account.email}`;
  await serverSql('update auth.users set email = $2 where id = $1', [theo.id, changed]);
  expect([await idsFound(mara, theo.account.email), await idsFound(mara, changed)]).toEqual([[], [theo.id]]);
  await serverSql('update auth.users set email_confirmed_at = null where id = $1', [theo.id]);
  expect(await idsFound(mara, changed)).toEqual([]);
});

test('the quota stops a user for the rest of the day, and nobody else', async () => {
  await check(mara, 'a@example.com');
  await serverSql('update private.contact_lookups set buckets = 49999 where user_id = $1', [mara.id]);
  await check(mara, 'a@example.com');
  await expect(check(mara, 'a@example.com')).rejects.toThrow('people.refused.quota');
  expect(await idsFound(theo, mara.account.email)).toEqual([mara.id]);

  await serverSql('update private.contact_lookups set day = day - 1 where user_id = $1', [mara.id]);
  expect(await idsFound(mara, theo.account.email)).toEqual([theo.id]);
});

test('nothing readable, or too much, is refused before any request', async () => {
  await expect(check(mara, 'Mum\nDad')).rejects.toThrow('people.contacts.nothingToCheck');
  await expect(check(mara, 'a@example.com\n'.repeat(50_001))).rejects.toThrow('people.contacts.tooMany');
  expect(mara.network.takeSent()).toEqual([]);
});

test('the server takes only prefixes, only from a signed-in user, and only through the function', async () => {
  for (const prefixes of [[hashOf('a')], ['abcd'], ['ABCDE'], ['abcd%'], [12345], 'abcde', Array(5001).fill('abcde')])
    await expect(invoke(mara.remote, 'match-contacts', { prefixes })).rejects.toMatchObject({ status: 400 });
  await expect(invoke(mara.remote, 'set-own-number', { number: 'Mara' })).rejects.toMatchObject({ status: 400 });

  const { remote: signedOut } = (await signedOutDevice()).services;
  await expect(invoke(signedOut, 'match-contacts', { prefixes: ['abcde'] })).rejects.toMatchObject({ status: 401 });

  for (const attempt of [
    () => unwrap(mara.remote.from('contact_hashes').select()),
    () => rpc(mara.remote, 'contact_buckets', { seeker: theo.id, prefixes: ['abcde'] }),
    () => rpc(mara.remote, 'keep_number_hash', { owner: theo.id, number_hash: hashOf('a') }),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: '42501' });
});
