import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Txt } from '@/components/ui/Txt';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/base/text';
import type { ListTile } from '@/lib/lists/overview';
import { isOpenNow } from '@/lib/places/openState';
import { radius, space, themedStyles } from '@/theme';
import { listIcon } from './listIcons';
import { openList } from './openList';

interface Props {
  tiles: ListTile[];
  onNew(): void;
}

function Tile({ id, name, icon, count, recentPlaceNames, covers, placesWithHours }: ListTile) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const open = placesWithHours.filter((place) => isOpenNow(place, now)).length;
  return (
    <Card onPress={() => openList(id)} style={styles.tile}>
      <IconDisc {...listIcon(icon)} />
      <View style={styles.words}>
        <Txt variant="heading" numberOfLines={2}>
          {name}
        </Txt>
        <Txt variant="caption">
          {dotted(t('lists.places', { count }), open > 0 && t('lists.open', { count: open }))}
        </Txt>
      </View>
      {covers.length > 0 ? (
        <View style={styles.covers}>
          {covers.map((photo) => (
            <PhotoImage key={photo.pictureId} photo={photo} size="small" style={styles.cover} />
          ))}
        </View>
      ) : (
        <Txt variant="caption" color="fgBody" numberOfLines={2}>
          {recentPlaceNames}
        </Txt>
      )}
    </Card>
  );
}

export function ListGrid({ tiles, onNew }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.id} style={styles.cell}>
          <Tile {...tile} />
        </View>
      ))}
      <View style={styles.cell}>
        <Card onPress={onNew} style={[styles.tile, styles.blank]}>
          <Icon name="add" size={28} color="action" />
          <Txt variant="button" color="action">
            {t('lists.new')}
          </Txt>
        </Card>
      </View>
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.wide / 2 },
  cell: { width: '50%', padding: space.wide / 2 },
  tile: { flexGrow: 1, minHeight: 150 },
  words: { gap: 3 },
  covers: { flexDirection: 'row', gap: space.tight },
  cover: { width: '31%', aspectRatio: 1.1, borderRadius: radius.badge },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: c.fieldEdge,
    backgroundColor: c.canvas,
  },
}));
