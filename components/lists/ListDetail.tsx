import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Toolbar } from '@/components/ui/Toolbar';
import { Txt } from '@/components/ui/Txt';
import { useNow } from '@/hooks/useNow';
import { onSystemBack } from '@/lib/device/systemBack';
import { filterPlaces, LIST_FILTERS, sortPlaces, type ListContents, type ListFilter } from '@/lib/lists/contents';
import { usePositionStore } from '@/stores/positionStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { space } from '@/theme';
import { EmptyList } from './EmptyList';
import { EntryRow } from './EntryRow';
import { addPlaceTo, chooseOrder, showListMenu } from './listActions';
import { SelectionBar } from './SelectionBar';

interface Props {
  contents: ListContents;
}

export function ListDetail({ contents }: Props) {
  const { t } = useTranslation();
  const { list, places } = contents;
  const [filter, setFilter] = useState<ListFilter>('all');
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const order = usePreferencesStore((preferences) => preferences.listOrder);
  const sortFrom = usePositionStore((state) => (order === 'distance' ? state.fix : null));
  const now = useNow();
  const sorted = useMemo(() => sortPlaces(places, order, sortFrom), [places, order, sortFrom]);
  const shown = useMemo(() => filterPlaces(sorted, filter, now), [sorted, filter, now]);
  const chosen = selection && shown.map(({ place }) => place).filter(({ id }) => selection.has(id));

  const stopSelecting = useCallback(() => setSelection(null), []);
  const toggle = useCallback(
    (placeId: string) =>
      setSelection((before) => {
        const after = new Set(before);
        return after.delete(placeId) ? after : after.add(placeId);
      }),
    [],
  );
  const ownsBack = useIsFocused() && selection !== null;
  useEffect(() => (ownsBack ? onSystemBack(stopSelecting) : undefined), [ownsBack, stopSelecting]);

  const frame = chosen
    ? {
        title: t('lists.selected', { count: chosen.length }),
        leading: <Button kind="plain" label={t('common.cancel')} onPress={stopSelecting} />,
        actions: (
          <IconButton
            bare
            icon="checkmark-done"
            label={t('lists.selectAll')}
            onPress={() => setSelection(new Set(shown.map(({ place }) => place.id)))}
          />
        ),
        footer: <SelectionBar listId={list.id} places={chosen} onDone={stopSelecting} />,
      }
    : {
        title: list.name,
        actions: (
          <>
            <IconButton bare icon="add" label={t('lists.addPlace')} onPress={() => addPlaceTo(list)} />
            <IconButton
              bare
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => showListMenu(contents, () => setSelection(new Set()))}
            />
          </>
        ),
      };

  return (
    <Page scroll={false} {...frame}>
      <Toolbar>
        <ChipRow>
          {LIST_FILTERS.map((choice) => (
            <Chip
              key={choice}
              label={t(`lists.filters.${choice}`)}
              selected={choice === filter}
              onPress={() => setFilter(choice)}
            />
          ))}
          <Chip
            icon="swap-vertical"
            label={t(`lists.orders.${order}`)}
            spoken={t('lists.sortedBy', { order: t(`lists.orders.${order}`) })}
            onPress={() => chooseOrder(order)}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        data={shown}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => (
          <EntryRow listId={list.id} listed={item} selected={selection?.has(item.place.id)} onToggle={toggle} />
        )}
        ListEmptyComponent={
          <EmptyList list={list} filter={places.length > 0 ? filter : 'all'} onShowAll={() => setFilter('all')} />
        }
        ListFooterComponent={
          shown.length > 0 && !selection ? (
            <Txt center variant="caption" style={styles.hint}>
              {t('lists.hint')}
            </Txt>
          ) : null
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: space.gutter },
});
