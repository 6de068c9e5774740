import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { useFetchedMeals } from '@/hooks/useFetchedMeals';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { recentDate } from '@/lib/base/dates';
import { dotted } from '@/lib/base/text';
import { readVerdictsAt, refreshVerdictsAt } from '@/lib/people/verdicts';
import { PersonRow } from './PersonRow';

interface Props {
  placeId: string;
}

const SHOWN_AT_FIRST = 4;
const SHOWN_NEXT = 20;

/** Nothing where no friend has been. */
export function FriendVerdicts({ placeId }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { data: visits = [] } = useLive(readVerdictsAt, ['friendMeals'], placeId);
  useFetchedMeals(refreshVerdictsAt, placeId);
  if (visits.length === 0) return null;

  return (
    <Section title={t('people.verdicts')}>
      <RowGroup>
        {visits.slice(0, shown).map(({ id, author, dish, verdict, visitedOn }) => (
          <PersonRow
            key={id}
            person={author}
            caption={dotted(recentDate(visitedOn, today), dish)}
            trailing={<VerdictBadge verdict={verdict} />}
            onPress={() => router.push({ pathname: '/review/[id]', params: { id } })}
          />
        ))}
        {visits.length > shown && (
          <Button kind="plain" label={t('common.showMore')} onPress={() => setShown(shown + SHOWN_NEXT)} />
        )}
      </RowGroup>
    </Section>
  );
}
