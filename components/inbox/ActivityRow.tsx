import { useTranslation } from 'react-i18next';
import { FollowButton } from '@/components/people/FollowButton';
import { PersonRow } from '@/components/people/PersonRow';
import { reactionLook } from '@/components/people/reactionLook';
import { Thumbnail } from '@/components/wall/Thumbnail';
import { openReview } from '@/hooks/openReview';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/lib/base/dates';
import { dotted } from '@/lib/base/text';
import type { NewFollower, NewReaction } from '@/lib/inbox/items';
import { shortName } from '@/lib/inbox/wording';
import { Face } from './Face';

interface Props {
  item: NewFollower | NewReaction;
}

export function ActivityRow({ item }: Props) {
  const { t } = useTranslation();
  const when = timeAgo(item.createdAt, useNow().getTime());
  const face = <Face person={item.from} unread={!item.read} />;
  if (item.kind === 'follower') {
    return (
      <PersonRow
        person={item.from}
        leading={face}
        caption={t('inbox.followed')}
        action={<FollowButton person={item.from} />}
      />
    );
  }
  return (
    <PersonRow
      person={item.from}
      leading={face}
      title={t(`inbox.reacted.${item.emoji}`, { name: shortName(item.from) })}
      caption={dotted(item.dish, when)}
      trailing={<Thumbnail photo={item.review.cover} {...reactionLook[item.emoji]} />}
      onPress={() => openReview(item.review.id)}
    />
  );
}
