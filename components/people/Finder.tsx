import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Scroller } from '@/components/ui/Scroller';
import { SearchField } from '@/components/ui/SearchField';
import { Txt } from '@/components/ui/Txt';
import type { CheckOutcome } from '@/lib/people/contactMatching';
import { useAccountStore } from '@/stores/accountStore';
import { space } from '@/theme';
import { ContactMatches } from './ContactMatches';
import { ContactsCard } from './ContactsCard';
import { HandleResults } from './HandleResults';

export function Finder() {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const handle = useAccountStore(({ me }) => me?.handle);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<CheckOutcome>();
  const searching = typed.trim() !== '';

  function showMatches(checked: CheckOutcome) {
    setOutcome(checked);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Scroller ref={scroller}>
      <SearchField label={t('people.find.search')} value={typed} onChangeText={setTyped} />
      {searching && <HandleResults typed={typed} />}
      {/* Hidden and not removed, so that a search loses neither pasted text nor a check under way. */}
      <View style={searching ? styles.hidden : styles.contacts}>
        {outcome ? (
          <ContactMatches outcome={outcome} />
        ) : (
          <Txt center variant="caption">
            {t('people.find.yours', { handle })}
          </Txt>
        )}
        <ContactsCard onChecked={showMatches} />
      </View>
      <Txt center variant="caption">
        {t('people.immediate')}
      </Txt>
    </Scroller>
  );
}

const styles = StyleSheet.create({ contacts: { gap: space.section }, hidden: { display: 'none' } });
