import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { followPerson, unblockPerson, unfollowPerson } from '@/hooks/following';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { Person } from '@/lib/base/types';
import { readFriend } from '@/lib/people/follows';
import type { Friend } from '@/lib/people/tables';

interface Props {
  person: Person;
  /** Full size, for a profile. */
  large?: boolean;
}

const STEPS = { follow: followPerson, followBack: followPerson, following: unfollowPerson, unblock: unblockPerson };

function stepWith(friend: Friend | null): keyof typeof STEPS {
  if (friend?.blocked) return 'unblock';
  if (friend?.following) return 'following';
  return friend?.followsMe ? 'followBack' : 'follow';
}

export function FollowButton({ person, large }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const friend = useLive(readFriend, ['friends'], person.id).data;
  const step = stepWith(friend ?? null);
  const [run, busy] = useAction(() => STEPS[step](person));
  if (friend === undefined) return null;

  // In a narrow row, the `followBack` label would truncate the name.
  const labelKey = step === 'followBack' && isNarrow && !large ? 'follow' : step;
  const inviting = large ? 'solid' : 'tinted';
  return (
    <Button
      small={!large}
      kind={STEPS[step] === followPerson ? inviting : 'outline'}
      icon={large && step === 'following' ? 'checkmark' : undefined}
      label={t(`people.steps.${labelKey}.label`)}
      spoken={t(`people.steps.${step}.spoken`, { name: person.displayName })}
      busy={busy}
      onPress={run}
    />
  );
}
