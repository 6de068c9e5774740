import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { openPlace } from '@/hooks/openPlace';
import type { ListedPlace } from '@/lib/lists/contents';
import { showError } from '@/stores/promptStore';
import { removePlaces, showEntryMenu } from './entryActions';
import { Remarks } from './Remarks';
import { SwipeAway } from './SwipeAway';

interface Props {
  listId: string;
  listed: ListedPlace;
  /** Undefined unless several places are being chosen. */
  selected: boolean | undefined;
  onToggle(placeId: string): void;
}

export const EntryRow = memo(function EntryRow({ listId, listed, selected, onToggle }: Props) {
  const { t } = useTranslation();
  const { place, verdict, tips, note } = listed;
  const toggle = () => onToggle(place.id);
  const showMenu = () => showEntryMenu(listId, listed, toggle);
  const remove = useCallback(() => void removePlaces(listId, [place]).catch(showError), [listId, place]);
  const more = (
    <IconButton
      bare
      icon="ellipsis-vertical"
      color="fgQuiet"
      label={t('lists.moreFor', { name: place.name })}
      onPress={showMenu}
      style={styles.more}
    />
  );
  const selecting = selected !== undefined;
  return (
    <SwipeAway enabled={!selecting} onRemove={remove}>
      {(unlessSwiped) => (
        <Card flush>
          <PlaceRow
            place={place}
            verdict={verdict}
            checked={selected}
            action={!selecting && more}
            onPress={selecting ? toggle : unlessSwiped(() => openPlace(place.id))}
            onLongPress={selecting ? undefined : unlessSwiped(showMenu)}
          >
            <Remarks tips={tips} note={note} lines={2} />
          </PlaceRow>
        </Card>
      )}
    </SwipeAway>
  );
});

const styles = StyleSheet.create({
  more: { marginLeft: -10, marginRight: -14 },
});
