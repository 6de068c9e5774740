import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section as Titled } from '@/components/ui/Section';
import type { Readable } from '@/hooks/useReadOnLeaving';
import { chunk } from '@/lib/base/collections';
import type { Inbox, Section, SectionName } from '@/lib/inbox/sections';
import { t } from '@/locales';
import { ActivityRow } from './ActivityRow';
import { RecommendationCard } from './RecommendationCard';
import { ShowMore } from './ShowMore';
import { SuggestedFriend } from './SuggestedFriend';

export interface Block extends Readable {
  element: ReactElement;
}

interface Item {
  id: string;
  read: boolean;
}

// The list draws a whole block at a time, so no block may grow long.
const ROWS_A_BLOCK = 25;

const unreadOf = (items: Item[]) => items.filter(({ read }) => !read).map(({ id }) => id);

function sectionOf(name: SectionName, { shown, hasMore, unread }: Section<unknown>, blocks: Block[]): Block[] {
  const unreadBehind = unread - blocks.flatMap(({ unreadIds }) => unreadIds).length;
  const more = {
    key: `more ${name}`,
    unreadIds: [],
    element: <ShowMore section={name} showing={shown.length} unread={unreadBehind} />,
  };
  const [first, ...rest] = hasMore ? [...blocks, more] : blocks;
  if (!first) return [];
  return [{ ...first, element: <Titled title={t(`inbox.sections.${name}`)}>{first.element}</Titled> }, ...rest];
}

function rowsOf<T extends Item>(name: SectionName, section: Section<T>, draw: (item: T) => ReactElement): Block[] {
  const blocks = chunk(section.shown, ROWS_A_BLOCK).map((items, index) => ({
    key: `${name} ${index}`,
    unreadIds: unreadOf(items),
    element: <RowGroup>{items.map(draw)}</RowGroup>,
  }));
  return sectionOf(name, section, blocks);
}

/** The four sections as the rows of one list. An empty section is left out. */
export function inboxBlocks({ recommendation, follower, reaction, suggestedFriend }: Inbox): Block[] {
  const firstWaiting = recommendation.shown.find((card) =>
    card.recommendations.some(({ state, isReply }) => state === 'new' && !isReply),
  );
  const cards = recommendation.shown.map((card) => ({
    key: card.place.id,
    unreadIds: unreadOf(card.recommendations),
    element: <RecommendationCard card={card} glowing={card === firstWaiting} />,
  }));
  return [
    ...sectionOf('recommendation', recommendation, cards),
    ...rowsOf('follower', follower, (item) => <ActivityRow key={item.id} item={item} />),
    ...rowsOf('reaction', reaction, (item) => <ActivityRow key={item.id} item={item} />),
    ...rowsOf('suggestedFriend', suggestedFriend, (one) => <SuggestedFriend key={one.id} suggestion={one} />),
  ];
}
