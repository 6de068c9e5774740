import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { openReview } from '@/hooks/openReview';
import { useFromFriends } from '@/hooks/useFromFriends';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { recentDate } from '@/lib/base/dates';
import { dotted } from '@/lib/base/text';
import { readVerdictsAt, refreshVerdictsAt } from '@/lib/people/verdicts';
import { FoldedRows } from './FoldedRows';
import { PersonRow } from './PersonRow';

interface Props {
  placeId: string;
}

/** Nothing where no friend has been. */
export function FriendVerdicts({ placeId }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: visits = [] } = useLive(readVerdictsAt, ['friendMeals'], placeId);
  useFromFriends(refreshVerdictsAt, placeId);
  if (visits.length === 0) return null;

  return (
    <Section title={t('people.verdicts')}>
      <FoldedRows items={visits} atFirst={4}>
        {({ id, author, dish, verdict, visitedOn }) => (
          <PersonRow
            key={id}
            person={author}
            caption={dotted(recentDate(visitedOn, today), dish)}
            trailing={<VerdictBadge verdict={verdict} />}
            onPress={() => openReview(id)}
          />
        )}
      </FoldedRows>
    </Section>
  );
}
