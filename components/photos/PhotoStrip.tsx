import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import type { PhotoRef } from '@/lib/base/types';
import { radius, space, themedStyles } from '@/theme';
import { PhotoImage } from './PhotoImage';

interface Props {
  photos: PhotoRef[];
  index: number;
  width: number;
  onChoose(index: number): void;
}

const PITCH = 54;
const INSET = space.gutter - 4;

const Thumbnail = memo(function Thumbnail({
  photo,
  index,
  current,
  onChoose,
}: Pick<Props, 'index' | 'onChoose'> & { photo: PhotoRef; current: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tap
      label={t(current ? 'photos.showing' : 'photos.show', { number: index + 1 })}
      onPress={() => onChoose(index)}
      style={[styles.thumbnail, current && styles.current]}
    >
      <PhotoImage photo={photo} size="small" style={[styles.photo, !current && styles.other]} />
    </Tap>
  );
});

/** Every photo of a meal in a row, with the current one kept in the middle. */
export function PhotoStrip({ photos, index, width, onChoose }: Props) {
  const styles = useStyles();
  const list = useRef<FlatList<PhotoRef>>(null);
  const offset = Math.max(
    0,
    Math.min(INSET + (index + 0.5) * PITCH - width / 2, 2 * INSET + photos.length * PITCH - width),
  );
  useEffect(() => list.current?.scrollToOffset({ offset }), [offset]);
  return (
    <FlatList
      ref={list}
      horizontal
      data={photos}
      extraData={index}
      keyExtractor={({ pictureId }, at) => `${at} ${pictureId}`}
      renderItem={({ item, index: at }) => (
        <Thumbnail photo={item} index={at} current={at === index} onChoose={onChoose} />
      )}
      getItemLayout={(_, at) => ({ index: at, length: PITCH, offset: INSET + at * PITCH })}
      initialNumToRender={8}
      onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    />
  );
}

const useStyles = themedStyles((c) => ({
  strip: { flexGrow: 0, maxWidth: '100%' },
  row: { paddingHorizontal: INSET },
  thumbnail: {
    width: PITCH,
    height: PITCH,
    padding: 1.5,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.badge + 3.5,
  },
  current: { borderColor: c.action },
  photo: { flex: 1, borderRadius: radius.badge },
  other: { opacity: 0.75 },
}));
