import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Txt } from '@/components/ui/Txt';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/base/text';
import { findZones, formatZoneName, zoneRegion } from '@/lib/places/timeZones';
import { deviceTimeZone, wallTimeIn } from '@/lib/places/wallClock';
import { t } from '@/locales';
import { openSheet } from '@/stores/promptStore';
import { space } from '@/theme';

interface Props {
  current: string;
  onPick(zone: string): void;
}

export const pickTimeZone = (current: string): Promise<string | undefined> =>
  openSheet<string>({
    title: t('places.edit.zone'),
    scroll: false,
    render: (close) => <ZoneList current={current} onPick={close} />,
  });

function ZoneList({ current, onPick }: Props) {
  const [text, setText] = useState('');
  const [own] = useState(deviceTimeZone);
  const now = useNow();

  function describe(zone: string) {
    return dotted(zone === own ? t('places.edit.deviceZone') : zoneRegion(zone), wallTimeIn(zone, now)?.time);
  }

  return (
    <View style={styles.sheet}>
      <View style={styles.search}>
        <SearchField label={t('places.edit.searchZones')} value={text} onChangeText={setText} />
      </View>
      <PagedList
        data={findZones(text, [current, own])}
        keyExtractor={(zone) => zone}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<Txt variant="caption">{t('places.edit.noZone')}</Txt>}
        renderItem={({ item: zone }) => (
          <Row
            flush
            role="radio"
            title={formatZoneName(zone)}
            caption={describe(zone)}
            checked={zone === current}
            onPress={() => onPick(zone)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the list shortens.
  sheet: { height: 520, flexShrink: 1 },
  search: { paddingHorizontal: space.gutter, paddingTop: space.gap },
});
