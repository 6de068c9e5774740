import { router } from 'expo-router';
import { requireSignIn } from '@/hooks/requireSignIn';
import { isUnreachable } from '@/lib/base/errors';
import type { Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { isSomeoneElses } from '@/lib/inbox/recipients';
import { isTooFast, MOST_PLACES, readOffer, unsentRecommendations, type Offer } from '@/lib/inbox/sending';
import { claimVerdictBack } from '@/lib/inbox/verdictBack';
import { namesInWords, placesInWords } from '@/lib/inbox/wording';
import { readFriends } from '@/lib/people/follows';
import { t } from '@/locales';
import { takeRefusedMessage } from '@/stores/inboxStore';
import { confirm, notify, openSheet, showError, snack } from '@/stores/promptStore';
import { RecommendSheet } from './RecommendSheet';

const SENDING_SNACK_DELAY_MS = 500;

function showFlushError(error: unknown) {
  if (isTooFast(error)) void notify(t('inbox.send.tooFastTitle'), t('inbox.send.tooFast'));
  else snack(t(isUnreachable(error) ? 'inbox.send.waitsOffline' : 'inbox.send.waits'));
}

/** Sends the queued recommendations, with a progress snackbar if that exceeds SENDING_SNACK_DELAY_MS. */
async function flushRecommendations(): Promise<void> {
  const progressTimer = setTimeout(() => snack(t('inbox.send.sending')), SENDING_SNACK_DELAY_MS);
  // A delivery result is displayed before flush() resolves, and the progress snackbar must not replace it.
  const unsubscribe = services().db.onChange((changes) => {
    if (changes.has('deliveries')) clearTimeout(progressTimer);
  });
  await unsentRecommendations.flush(services()).catch(showFlushError);
  clearTimeout(progressTimer);
  unsubscribe();
}

async function openRecommendSheet(title: string, offer: Offer, onlyTo?: string[]): Promise<boolean> {
  const message = takeRefusedMessage(offer.places);
  const outcome = await openSheet<'queued' | 'findFriends'>({
    title,
    scroll: false,
    render: (close) => (
      <RecommendSheet
        offer={offer}
        onlyTo={onlyTo}
        message={message}
        onQueued={() => close('queued')}
        onFindFriends={() => close('findFriends')}
      />
    ),
  });
  if (outcome === 'findFriends') router.push('/people/find');
  if (outcome !== 'queued') return false;
  void flushRecommendations();
  return true;
}

async function sendBackToOwner(offer: Offer): Promise<boolean> {
  const owners = (await readFriends(services().db)).filter(({ id }) =>
    offer.places.every(({ sharedBy }) => sharedBy === id),
  );
  if (offer.review && owners.length > 0)
    return openRecommendSheet(t('inbox.send.backTitle', { names: namesInWords(owners) }), offer, [owners[0].id]);
  const count = offer.places.length;
  await notify(t('inbox.send.privateTitle'), t('inbox.send.private', { what: placesInWords(offer.places), count }));
  return false;
}

interface Request {
  places: Place[];
  reviewId?: string;
}

async function chooseAndSend({ places: asked, reviewId }: Request): Promise<boolean> {
  const { db, identity } = services();
  const withheld = asked.filter((place) => isSomeoneElses(place, identity.accountId));
  const places = asked.filter((place) => !withheld.includes(place));
  if (places.length === 0) return sendBackToOwner(await readOffer(db, asked, reviewId));
  if (places.length > MOST_PLACES) {
    await notify(t('inbox.send.tooManyPlacesTitle'), t('inbox.send.tooManyPlaces', { most: MOST_PLACES }));
    return false;
  }
  if (withheld.length > 0) {
    const body = t('inbox.send.private', { what: placesInWords(withheld), count: withheld.length });
    if (!(await confirm({ title: t('inbox.send.privateTitle'), body, action: t('inbox.send.theRest') }))) return false;
  }
  const title = t('inbox.send.title', { what: placesInWords(places) });
  return openRecommendSheet(title, await readOffer(db, places, reviewId));
}

/** Resolves to whether the user sent anything, and never rejects. */
export async function recommend(request: Request): Promise<boolean> {
  if (request.places.length === 0 || !(await requireSignIn())) return false;
  return chooseAndSend(request).catch((error) => showError(error).then(() => false));
}

/** After a meal at a place that friends recommended, offers to tell them how it was. */
export async function offerVerdictBack(reviewId: string): Promise<void> {
  const back = await claimVerdictBack(services(), reviewId).catch(console.warn);
  if (!back) return;
  const onlyTo = back.to.map(({ id }) => id);
  await openRecommendSheet(t('inbox.send.backTitle', { names: namesInWords(back.to) }), back.offer, onlyTo);
}
