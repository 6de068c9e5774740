import { useTranslation } from 'react-i18next';
import { Failure } from '@/components/ui/Failure';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { useNewestReply } from '@/hooks/useNewestReply';
import { services } from '@/lib/boot/services';
import { findPeople, handleSought, SHORTEST_SEARCH } from '@/lib/people/profiles';
import { FoldedRows } from './FoldedRows';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

interface Props {
  typed: string;
}

export function HandleResults({ typed }: Props) {
  const { t } = useTranslation();
  const sought = handleSought(typed);
  const { rows, waiting, error, retry } = useNewestReply([sought], (signal) => findPeople(services(), sought, signal));
  // While the next answer is on its way, the last one is narrowed down.
  const people = rows.filter(({ handle }) => handle.startsWith(sought));

  if (sought.length < SHORTEST_SEARCH)
    return (
      <Txt center variant="caption">
        {t('people.find.keepTyping')}
      </Txt>
    );
  if (people.length === 0) {
    if (waiting) return <Skeleton count={2} />;
    if (error) return <Failure error={error} onRetry={retry} />;
    return <Notice icon="search" title={t('people.find.nobodyTitle')} body={t('people.find.nobodyBody')} />;
  }
  return (
    <FoldedRows items={people} atFirst={10}>
      {(person) => <PersonRow key={person.id} person={person} action={<FollowButton person={person} />} />}
    </FoldedRows>
  );
}
