import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Entrance } from '@/components/ui/Entrance';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dotted } from '@/lib/base/text';
import type { CheckOutcome } from '@/lib/people/contactMatching';
import { space } from '@/theme';
import { FoldedRows } from './FoldedRows';
import { SuggestionRow } from './SuggestionRow';

interface Props {
  outcome: CheckOutcome;
}

export function ContactMatches({ outcome: { checked, skipped, matches } }: Props) {
  const { t } = useTranslation();
  const found = t('people.contacts.matches', { count: matches.length });
  useAnnouncement(found);
  return (
    <Entrance style={styles.matches}>
      <View role="status">
        <Txt variant="heading">{found}</Txt>
        <Txt variant="caption">
          {dotted(
            t('people.contacts.checked', { count: checked }),
            skipped > 0 && t('people.contacts.skipped', { count: skipped }),
          )}
        </Txt>
      </View>
      <FoldedRows items={matches} atFirst={10}>
        {(match) => <SuggestionRow key={match.id} match={match} />}
      </FoldedRows>
    </Entrance>
  );
}

const styles = StyleSheet.create({ matches: { gap: space.gap, paddingTop: space.gap } });
