import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { readJournalStats } from '@/lib/reviews/stats';
import { JournalCounts } from './JournalCounts';
import { MonthChart } from './MonthChart';
import { TallyRow } from './TallyRow';

export function JournalStats() {
  const { t } = useTranslation();
  const live = useLive(readJournalStats, ['reviews', 'places'], useToday());
  return (
    <Loaded live={live} skeleton={<Skeleton count={1} height={143} />}>
      {({ tally, places, months, mostGems }) => (
        <>
          <JournalCounts tally={tally} places={places} />
          {places > 0 && (
            <Section title={t('profile.byMonth')}>
              <MonthChart months={months} />
            </Section>
          )}
          {mostGems.length > 0 && (
            <Section title={t('profile.mostGems')}>
              <RowGroup>
                {mostGems.map((place) => (
                  <TallyRow key={place.id} place={place} />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </Loaded>
  );
}
