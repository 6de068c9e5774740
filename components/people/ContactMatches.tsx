import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CheckOutcome } from '@/lib/people/contactMatching';
import { FoldedRows } from './FoldedRows';
import { SuggestionRow } from './SuggestionRow';

interface Props {
  outcome: CheckOutcome;
}

export function ContactMatches({ outcome: { checked, skipped, matches } }: Props) {
  const { t } = useTranslation();
  const summary = [
    t('people.contacts.checked', { count: checked }),
    t('people.contacts.matches', { count: matches.length }),
    ...(skipped > 0 ? [t('people.contacts.skipped', { count: skipped })] : []),
  ].join(' ');
  useAnnouncement(summary);
  return (
    <Section title={t('people.contacts.found')}>
      <Txt role="status">{summary}</Txt>
      <FoldedRows items={matches} atFirst={10}>
        {(match) => <SuggestionRow key={match.id} match={match} />}
      </FoldedRows>
    </Section>
  );
}
