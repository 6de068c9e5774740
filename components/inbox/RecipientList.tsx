import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Txt } from '@/components/ui/Txt';
import { useScreenSize } from '@/hooks/useScreenSize';
import { searchPeople, type Recipient } from '@/lib/inbox/recipients';
import type { Offer } from '@/lib/inbox/sending';
import { space } from '@/theme';
import { OfferPreview } from './OfferPreview';
import { RecipientRow } from './RecipientRow';

interface Props {
  offer: Offer;
  recipients: Recipient[];
  chosen: Recipient[];
  onToggle(id: string): void;
}

const Line = () => <Divider flush />;

export function RecipientList({ offer, recipients, chosen, onToggle }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The sheet keeps its height while a search narrows the list, so that the field stays under the finger.
  const [height, setHeight] = useState<number>();
  // On a short screen the friends come first, so that they show without scrolling.
  const { isShort } = useScreenSize();
  const preview = <OfferPreview offer={offer} chosen={chosen} />;
  return (
    <PagedList
      data={searchPeople(recipients, query)}
      extraData={chosen}
      style={query ? { height } : undefined}
      onLayout={({ nativeEvent }) => query || setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Line}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isShort && preview}
          {recipients.length > 1 && (
            <SearchField label={t('inbox.send.search')} value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListFooterComponent={isShort ? preview : null}
      ListEmptyComponent={
        <Txt center role="status" variant="caption" style={styles.nobody}>
          {t('inbox.send.nobody')}
        </Txt>
      }
      renderItem={({ item }) => (
        <RecipientRow
          recipient={item}
          places={offer.places.length}
          checked={chosen.includes(item)}
          onToggle={onToggle}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.gap },
  header: { gap: space.wide, paddingBottom: space.tight },
  nobody: { padding: space.section },
});
