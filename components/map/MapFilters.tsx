import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listIcon } from '@/components/lists/listIcons';
import { Chip } from '@/components/ui/Chip';
import { VerdictChips } from '@/components/ui/VerdictChips';
import { useLive } from '@/hooks/useLive';
import { readLists } from '@/lib/lists/lists';
import type { PinFilter } from '@/lib/map/pins';
import { showMenu } from '@/stores/promptStore';
import { space } from '@/theme';

interface Props {
  filter: PinFilter;
  onChange(filter: PinFilter): void;
}

export function MapFilters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const lists = useLive(readLists, ['lists']).data ?? [];
  const list = lists.find(({ id }) => id === filter.listId);

  function chooseList() {
    const choice = (listId: string | null) => ({
      checked: listId === filter.listId,
      run: () => onChange({ ...filter, listId }),
    });
    void showMenu(t('map.chooseList'), [
      { label: t('map.anyList'), icon: 'albums-outline', ...choice(null) },
      ...lists.map(({ id, name, icon }) => ({ label: name, icon: listIcon(icon).name, ...choice(id) })),
    ]);
  }

  return (
    <>
      <VerdictChips value={filter.verdict} onChange={(verdict) => onChange({ ...filter, verdict })} />
      <View style={styles.row}>
        <Chip
          label={t('places.state.open')}
          icon="time-outline"
          selected={filter.openOnly}
          onPress={() => onChange({ ...filter, openOnly: !filter.openOnly })}
        />
        <View style={styles.shrinking}>
          <Chip
            label={list?.name ?? t('map.anyList')}
            spoken={list && t('map.listChip', { name: list.name })}
            icon={list ? listIcon(list.icon).name : 'albums-outline'}
            accent="highlight"
            selected={list && true}
            onPress={chooseList}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.gap, pointerEvents: 'box-none' },
  shrinking: { flexShrink: 1 },
});
