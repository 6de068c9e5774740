import { memo, useCallback, useMemo, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Spinner } from '@/components/ui/Spinner';
import { editPhoto, makeCover, movePhoto, showPhotoMenu } from '@/hooks/arrangingPhotos';
import { useGridDrag } from '@/hooks/useGridDrag';
import { suspendTouchScroll } from '@/lib/device/touchScroll';
import { layOutGrid } from '@/lib/photos/gridLayout';
import type { DraftPhoto } from '@/lib/reviews/draft';
import { space } from '@/theme';
import { GridSlot } from './GridSlot';
import { PhotoTile, type TileAction } from './PhotoTile';

interface Props {
  photos: DraftPhoto[];
  coverId: string | null;
  /** Those still to be filled in, the one in hand first. */
  waiting: DraftPhoto[];
  /** These scroll with the grid. */
  header: ReactNode;
  footer: ReactNode;
}

type CellProps = ComponentProps<typeof PhotoTile> &
  Omit<ComponentProps<typeof GridSlot>, 'id' | 'index' | 'children'> & { content: 'photo' | 'spinner' | 'none' };

const ACTIONS = { edit: editPhoto, cover: makeCover, menu: showPhotoMenu };

/** A browser follows the end of a drag with a click on whatever was dragged. */
const CLICK_AFTER_DROP_MS = 200;

const Cell = memo(function Cell({ photo, number, isCover, onPress, content, ...slot }: CellProps) {
  return (
    <GridSlot id={photo.id} index={number - 1} {...slot}>
      {content === 'photo' && <PhotoTile photo={photo} number={number} isCover={isCover} onPress={onPress} />}
      {content === 'spinner' && <Spinner silent color="fgQuiet" />}
    </GridSlot>
  );
});

export function PhotoGrid({ photos, coverId, waiting, header, footer }: Props) {
  const [frame, setFrame] = useState({ window: 0, content: 0, gridTop: 0, width: 0 });
  const measured = (part: Partial<typeof frame>) => setFrame((known) => ({ ...known, ...part }));
  const ids = useMemo(() => photos.map(({ id }) => id), [photos]);
  const grid = useMemo(() => layOutGrid(frame.width, space.gap, ids.length), [frame.width, ids.length]);

  const [droppedId, setDroppedId] = useState<string>();
  const droppedAt = useRef(0);
  const onDrop = useCallback(
    (id: string, position: number) => {
      droppedAt.current = Date.now();
      setDroppedId(id);
      if (position !== ids.indexOf(id)) movePhoto(id, position);
    },
    [ids],
  );
  const onPress = useCallback((action: TileAction, id: string) => {
    if (Date.now() - droppedAt.current > CLICK_AFTER_DROP_MS) void ACTIONS[action](id);
  }, []);

  const { gesture, scroller, onScroll, order, heldId, heldAt } = useGridDrag(ids, grid, frame, onDrop);
  const holdStill = useCallback(
    (view: View | null) => (view ? suspendTouchScroll(view, () => heldAt.get() !== null) : undefined),
    [heldAt],
  );
  const contentOf = (photo: DraftPhoto) =>
    photo === waiting[0] ? 'spinner' : waiting.includes(photo) ? 'none' : 'photo';

  return (
    <Animated.ScrollView
      ref={scroller}
      onScroll={onScroll}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) => measured({ window: layout.height })}
      onContentSizeChange={(_, content) => measured({ content })}
      contentContainerStyle={styles.content}
    >
      <View
        style={styles.header}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && measured({ gridTop: layout.height, width: layout.width })
        }
      >
        {header}
      </View>
      <View ref={holdStill} style={styles.grid}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={{ height: grid.height }}>
            {frame.width > 0 &&
              photos.map((photo, index) => (
                <Cell
                  key={photo.id}
                  photo={photo}
                  number={index + 1}
                  isCover={photo.id === coverId}
                  content={contentOf(photo)}
                  onPress={onPress}
                  tile={grid.tile}
                  pitch={grid.pitch}
                  order={order}
                  heldAt={photo.id === heldId ? heldAt : undefined}
                  onTop={photo.id === droppedId}
                />
              ))}
          </View>
        </GestureDetector>
      </View>
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.section },
  header: { gap: space.wide, paddingBottom: space.wide },
  grid: { zIndex: 1 },
});
