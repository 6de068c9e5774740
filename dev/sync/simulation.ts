import assert from 'node:assert/strict';
import { isUnreachable } from '@/lib/base/errors';
import { cleanUpPictures } from '@/lib/photos/cleanUp';
import { isRefusal } from '@/lib/remote/calls';
import { downloadAllPictures } from '@/lib/sync/downloads';
import { deviceSync } from '@/lib/sync/link';
import { syncOnce } from '@/lib/sync/run';
import { isAllSynced } from '@/lib/sync/status';
import { anotherDevice, signUpDevice } from '../accounts';
import { seededRandom } from '../random';
import { createLedger, readJournal } from './ledger';
import { answerWith, createNetwork, loseReply, unreachable, type Meddler } from './network';
import { emptyServerJournal, objectsOf } from './serverJournal';
import { simulatePhone, type SimulatedPhone } from './simulatedPhone';
import { actAsUser } from './userActions';

const TURNS = 60;
const HOUR = 3_600_000;
const SKEWS = [0, 900, -4_000, 2 * HOUR, -7 * HOUR, 400 * 24 * HOUR];

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** One throw-away account and four logins to it, used again for every seed. */
export async function openStage() {
  const account = await signUpDevice();
  const logins = Array.from({ length: 4 }, async () => {
    const network = createNetwork();
    return { network, remote: (await anotherDevice(account, { fetch: network.fetch })).services.remote };
  });
  return { account, logins: await Promise.all(logins) };
}

/** Three phones edit and sync at random on a bad network. Then all must agree with a new phone, and with the ledger. */
export async function simulate({ account, logins }: Stage, seed: number) {
  const random = seededRandom(seed);
  const ledger = createLedger();
  const tally = { edits: 0, syncs: 0, kills: 0, lostReplies: 0, lateRequests: 0, survivingDrafts: 0 };
  const syncing = new Set<SimulatedPhone>();
  const late: (() => Promise<Response>)[] = [];
  let now = Date.UTC(2027, 0, 7);
  let ids = 0;
  let stormy = true;

  const newId = () => `${String(++ids).padStart(8, '0')}${account.person.id.slice(8)}`;
  const phones = await Promise.all(
    logins.map(({ remote }, index) => {
      const skew = random.pick(SKEWS);
      return simulatePhone({
        deviceId: `phone-${index}`,
        accountId: account.person.id,
        remote,
        newId,
        now: () => now + skew,
      });
    }),
  );
  const [newcomer, ...three] = phones;

  async function edit({ services, fuse }: SimulatedPhone) {
    const { stepsLeft } = fuse;
    fuse.stepsLeft = Infinity;
    now += random.pick([0, 1, 3_000, 90_000]);
    await ledger.witness(services, () => actAsUser({ services, random, word: `w${++tally.edits}` }));
    fuse.stepsLeft = stepsLeft;
  }

  async function sync(phone: SimulatedPhone) {
    if (syncing.has(phone)) return;
    syncing.add(phone);
    tally.syncs++;
    if (random.next() < 0.3) phone.fuse.stepsLeft = random.below(70);
    // As on a weak signal, so that a meal and its photos fall into different batches.
    if (random.next() < 0.4) deviceSync(phone.services).pace = random.pick([1, 2, 3]) / 1000;
    await syncOnce(phone.services).catch((error) => {
      if (phone.fuse.stepsLeft >= 0 && !isUnreachable(error) && !(isRefusal(error) && error.status === 503))
        throw error;
    });
    if (phone.fuse.stepsLeft < 0) await phone.relaunch().then(() => tally.kills++);
    phone.fuse.stepsLeft = Infinity;
    syncing.delete(phone);
    await ledger.watch(phone.services);
  }

  const meddleWith =
    (phone: SimulatedPhone): Meddler =>
    async (pass, { path }) => {
      if (path.includes('/functions/')) return Response.json({});
      if (path.includes('/auth/')) return pass();
      const roll = stormy && syncing.has(phone) ? random.below(24) : Infinity;
      phone.fuse.step();
      if (roll === 0) return unreachable();
      if (roll === 1) return answerWith(503)();
      if (roll === 2 || roll === 3) return loseReply(pass).finally(() => tally.lostReplies++);
      if (roll === 4) return unreachable().finally(() => late.push(pass));
      const response = await pass();
      // A pull runs ahead of its own writes, so anything done during one would make a seed unrepeatable.
      if (!path.includes('sync_pull')) {
        if (roll === 5 || roll === 6) await edit(phone);
        if (roll === 7) await sync(random.pick(three));
      }
      return path.includes('/rpc/') && response.ok ? Response.json({ ...(await response.json()), now }) : response;
    };
  logins.forEach(({ network }, index) => network.on('', meddleWith(phones[index])));

  try {
    for (let turn = 0; turn < TURNS; turn++) {
      const phone = random.pick(three);
      const roll = random.below(20);
      if (roll < 10) await edit(phone);
      else if (roll < 17) await sync(phone);
      else if (roll < 19)
        await downloadAllPictures(phone.services).catch((error) => assert.ok(isRefusal(error), error));
      else await cleanUpPictures(phone.services);
      if (random.next() < 0.2)
        await late
          .shift()?.()
          .then((response) => response.text())
          .then(() => tally.lateRequests++);
    }

    stormy = false;
    for (const { services } of [...three, ...three, ...three, newcomer]) {
      now += HOUR;
      await syncOnce(services);
    }
    await downloadAllPictures(newcomer.services);
    for (const { services } of three) {
      assert.ok(await isAllSynced(services), `${services.identity.deviceId} still has something to send`);
      assert.deepEqual(await readJournal(services), await readJournal(newcomer.services));
    }
    tally.survivingDrafts = await ledger.check(newcomer.services, await objectsOf(account.person));
    return tally;
  } finally {
    for (const phone of phones) phone.close();
    for (const { network } of logins) {
      network.mend();
      network.takeSent();
    }
    await emptyServerJournal(account);
  }
}
