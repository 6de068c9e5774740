import { randomUUID } from 'node:crypto';
import {
  ACCOUNTS,
  ANYONE,
  FOLLOWER,
  NOBODY,
  OWNER,
  OWNER_AND_FOLLOWER,
  SPOT,
  UNBLOCKED_ACCOUNTS,
  type Actor,
  type Role,
  type Scene,
} from './scene';

export interface CallRule {
  name: string;
  /** Tells apart several rules for one function. */
  about?: string;
  args?(scene: Scene, caller: Actor): object;
  /** The call counts only if its reply holds this, or if it changed this table. Otherwise, if it is not refused. */
  shows?(scene: Scene): string;
  changes?: string;
  who: Role[];
}

const near = () => ({ near_lat: SPOT.lat, near_lng: SPOT.lng });
const ownersAccount = ({ owner }: Scene) => ({ account: owner.id });
const theOwner = ({ owner }: Scene) => ({ person: owner.id });
const sharedMeal = ({ meals }: Scene) => meals.shared.id;

/** One rule for the shared meal, and one for each kind of meal that is not shared. */
const forEachMeal = (
  name: string,
  shared: Role[],
  unshared: Role[],
  rule: (meal: (scene: Scene) => Scene['meals']['shared']) => Partial<CallRule>,
) =>
  (['shared', 'draft', 'onlyMe', 'deleted'] as const).map((about) => ({
    name,
    about,
    who: { shared, draft: unshared, onlyMe: unshared, deleted: NOBODY }[about],
    ...rule(({ meals }) => meals[about]),
  }));

const serviceOnly = (name: string, args: CallRule['args']): CallRule => ({ name, args, who: NOBODY });

export const SQL_RULES: CallRule[] = [
  {
    name: 'sync_pull',
    args: (scene) => ({ ...ownersAccount(scene), since: 0, most: 100 }),
    shows: sharedMeal,
    who: OWNER,
  },
  { name: 'sync_pull', about: 'their own', args: (_, { id }) => ({ account: id, since: 0, most: 100 }), who: ACCOUNTS },
  { name: 'sync_push', args: (scene) => ({ ...ownersAccount(scene), changes: {} }), who: OWNER },
  { name: 'sync_push', about: 'their own', args: (_, { id }) => ({ account: id, changes: {} }), who: ACCOUNTS },
  {
    name: 'finish_upload',
    args: ({ owner, meals }) => ({
      account: owner.id,
      photo: meals.draft.photos[0].id,
      picture: meals.draft.photos[0].pictureId,
      width: 1,
      height: 1,
    }),
    who: OWNER,
  },

  { name: 'is_handle_free', args: ({ handle }) => ({ wanted: handle }), who: [...ACCOUNTS, 'deleted'] },
  { name: 'account_standing', args: ownersAccount, who: ANYONE },
  serviceOnly('account_objects', ownersAccount),
  serviceOnly('begin_closing_account', ownersAccount),

  { name: 'catalogue_revision', who: ANYONE },
  { name: 'places_around', args: near, who: ANYONE },
  { name: 'places_in_cells', args: () => ({ cells: [1] }), who: ANYONE },
  { name: 'search_places', args: () => ({ words: ['bouvet'], ...near() }), shows: () => 'Bouvet', who: ANYONE },
  serviceOnly('load_places', () => ({ batch: [] })),

  { name: 'friend_meals_page', args: () => ({ most: 50 }), shows: sharedMeal, who: FOLLOWER },
  {
    name: 'friend_meals_page',
    about: 'by author',
    args: ({ owner }) => ({ most: 50, author: owner.id }),
    shows: sharedMeal,
    who: FOLLOWER,
  },
  { name: 'friend_meals_near', args: near, shows: sharedMeal, who: FOLLOWER },
  ...forEachMeal('friend_meal', FOLLOWER, NOBODY, (meal) => ({
    args: (scene) => ({ review: meal(scene).id }),
    shows: (scene) => meal(scene).id,
  })),
  ...forEachMeal('friend_meals_at', FOLLOWER, NOBODY, (meal) => ({
    args: (scene) => ({ place: meal(scene).place.id }),
    shows: (scene) => meal(scene).id,
  })),
  ...forEachMeal('review_reactions', OWNER_AND_FOLLOWER, OWNER, (meal) => ({
    args: (scene) => ({ review: meal(scene).id }),
    shows: () => 'tally',
  })),
  ...forEachMeal('set_reaction', OWNER_AND_FOLLOWER, OWNER, (meal) => ({
    args: (scene) => ({ review: meal(scene).id, choice: 'wow' }),
    changes: 'reactions',
  })),
  ...forEachMeal('file_report', FOLLOWER, NOBODY, (meal) => ({
    args: (scene) => ({ ...theOwner(scene), review: meal(scene).id, why: 'spam', words: '' }),
    changes: 'reports',
  })),
  { name: 'reactions_to_mine', shows: sharedMeal, who: OWNER },

  { name: 'person_profile', args: theOwner, shows: ({ handle }) => handle, who: UNBLOCKED_ACCOUNTS },
  { name: 'person_profile', about: 'meal count', args: theOwner, shows: () => '"meals":2', who: FOLLOWER },
  {
    name: 'find_people',
    args: ({ handle }) => ({ prefix: handle }),
    shows: ({ handle }) => handle,
    who: ['follower', 'stranger', 'removed'],
  },
  { name: 'my_people', shows: ({ blocked }) => blocked.id, who: OWNER },
  { name: 'my_people', about: 'naming the owner', shows: ({ owner }) => owner.id, who: FOLLOWER },
  { name: 'follow_person', args: theOwner, changes: 'follows', who: ['stranger', 'removed'] },
  { name: 'unfollow_person', args: theOwner, changes: 'follows', who: FOLLOWER },
  { name: 'remove_follower', args: ({ follower }) => ({ person: follower.id }), changes: 'follows', who: OWNER },
  { name: 'unblock_person', args: ({ blocked }) => ({ person: blocked.id }), changes: 'blocks', who: OWNER },
  { name: 'unblock_person', about: 'from the other side', args: theOwner, changes: 'blocks', who: NOBODY },
  { name: 'my_discovery', shows: () => '"hasNumber":true', who: OWNER },
  { name: 'set_findable', args: () => ({ findable: false }), changes: 'private.unfindable', who: OWNER },
  serviceOnly('contact_buckets', ({ owner }) => ({ seeker: owner.id, prefixes: ['00000'] })),
  serviceOnly('keep_number_hash', ({ owner }) => ({ owner: owner.id })),

  {
    name: 'inbox_pages',
    args: () => ({ wanted: [{ kind: 'recommendation', size: 9 }] }),
    shows: ({ tip }) => tip.id,
    who: OWNER,
  },
  {
    name: 'sent_recommendations',
    args: ({ tip }) => ({ places: [tip.id] }),
    shows: ({ tip }) => tip.id,
    who: FOLLOWER,
  },
  {
    name: 'mark_inbox',
    args: ({ inboxItem }) => ({ items: [inboxItem], answer: 'added' }),
    changes: 'recommendations',
    who: OWNER,
  },
  { name: 'mark_inbox', about: 'all read', args: () => ({ through: 1e15 }), changes: 'inbox_items', who: OWNER },
  {
    name: 'forget_push_token',
    about: 'without knowing it',
    args: () => ({ device_token: '%' }),
    changes: 'private.push_tokens',
    who: NOBODY,
  },
  serviceOnly('deliver_recommendations', ({ owner, follower }) => ({
    sender: owner.id,
    request: randomUUID(),
    friends: [follower.id],
    places: [],
    message: '',
  })),
  serviceOnly('keep_push_token', (scene) => ({
    ...ownersAccount(scene),
    device_platform: 'ios',
    device_token: randomUUID(),
  })),
  serviceOnly('lease_pushes', () => ({ size: 1 })),
  serviceOnly('finish_pushes', () => ({ ids: [] })),

  // Last, because a block takes the recommendation with it.
  { name: 'block_person', args: theOwner, changes: 'blocks', who: ['follower', 'stranger', 'blocked', 'removed'] },
];

// Each body also claims to come from the owner, which must count for nothing.
const posing = (body: (scene: Scene) => object) => (scene: Scene) => ({
  ...Object.fromEntries(['account', 'owner', 'seeker', 'sender', 'userId'].map((key) => [key, scene.owner.id])),
  ...body(scene),
});

export const EDGE_RULES: CallRule[] = [
  { name: 'match-contacts', args: posing(() => ({ prefixes: ['00000'] })), who: ACCOUNTS },
  { name: 'set-own-number', args: posing(() => ({ number: '+447700900456' })), changes: 'contact_hashes', who: OWNER },
  {
    name: 'recommend',
    args: posing(({ owner, listed }) => ({ id: randomUUID(), to: [owner.id], places: [listed] })),
    changes: 'recommendations',
    who: FOLLOWER,
  },
  {
    name: 'recommend',
    about: 'to the follower',
    args: posing(({ follower, listed }) => ({ id: randomUUID(), to: [follower.id], places: [listed] })),
    changes: 'recommendations',
    who: OWNER,
  },
  {
    name: 'register-push',
    args: posing(() => ({ platform: 'ios', value: randomUUID() })),
    changes: 'private.push_tokens',
    who: OWNER,
  },
  { name: 'send-pushes', who: ACCOUNTS },
  // Last, because everyone who calls it is gone.
  { name: 'delete-account', args: posing(() => ({})), changes: 'users', who: OWNER },
];
