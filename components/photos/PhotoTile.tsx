import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { limits } from '@/constants/limits';
import type { DraftPhoto } from '@/lib/reviews/draft';
import { radius, sizes, themedStyles } from '@/theme';
import { PhotoImage } from './PhotoImage';

export type TileAction = 'edit' | 'cover' | 'menu';

interface Props {
  photo: DraftPhoto;
  /** Counted from 1. */
  number: number;
  isCover: boolean;
  onPress(action: TileAction, id: string): void;
}

export const PhotoTile = memo(function PhotoTile({ photo, number, isCover, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hidden = number > limits.photos;
  return (
    <>
      <Tap label={t('photos.editPhoto', { number })} onPress={() => onPress('edit', photo.id)} style={styles.photo}>
        <PhotoImage photo={photo} size="small" style={[styles.photo, hidden && styles.hidden]} />
      </Tap>
      {(isCover || hidden) && (
        <View style={[StyleSheet.absoluteFill, styles.marked, isCover && styles.ring]}>
          <Badge color="onPhoto" label={t(hidden ? 'photos.hidden' : 'photos.cover')} />
        </View>
      )}
      <Tap label={t('photos.options', { number })} onPress={() => onPress('menu', photo.id)} style={styles.corner}>
        <View style={styles.disc}>
          <Icon name="ellipsis-horizontal" size={15} color="onPhoto" />
        </View>
      </Tap>
      <Tap
        label={t(isCover ? 'photos.isCover' : 'photos.makeCover', { number })}
        onPress={() => onPress('cover', photo.id)}
        style={[styles.corner, styles.right]}
      >
        <View style={[styles.disc, isCover && styles.gold]}>
          <Icon name={isCover ? 'star' : 'star-outline'} size={15} color={isCover ? 'onSolid' : 'onPhoto'} />
        </View>
      </Tap>
    </>
  );
});

const useStyles = themedStyles((c) => ({
  photo: { flex: 1, borderRadius: radius.field },
  hidden: { opacity: 0.4 },
  marked: { justifyContent: 'flex-end', alignItems: 'flex-start', padding: 5, pointerEvents: 'none' },
  ring: { margin: -2, borderWidth: 2.5, borderColor: c.highlight, borderRadius: radius.field + 2 },
  corner: {
    position: 'absolute',
    top: 0,
    width: sizes.touch,
    height: sizes.touch,
    padding: 5,
    borderRadius: radius.field,
  },
  right: { right: 0, alignItems: 'flex-end' },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: c.photoShade,
  },
  gold: { backgroundColor: c.highlight },
}));
