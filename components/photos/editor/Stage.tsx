import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import type { Editor } from '@/hooks/useEditor';
import type { Previews } from '@/hooks/usePreviews';
import { useStageGestures } from '@/hooks/useStageGestures';
import { middleOf, wholeOf, type Size } from '@/lib/base/geometry';
import { cropOf } from '@/lib/photos/editing/drags';
import { viewOf } from '@/lib/photos/editing/view';
import { framingOf, isRetouched, NO_EDITS } from '@/lib/photos/edits';
import { alpha, inks } from '@/theme';
import { CropGuide, TextGuide } from './Guides';
import { Ink, TrailLine } from './Ink';

interface Props {
  size: Size;
  editor: Editor;
  uri: string;
  previews: Previews;
  comparing: boolean;
}

/** Keeps the crop's handles clear of the screen's edges, where the system takes a drag for Back. */
const CROP_MARGIN = 28;

export function Stage({ size, editor, uri, previews: { frames }, comparing }: Props) {
  const { t } = useTranslation();
  const { photo, kit } = editor;
  const cropping = kit.tool === 'crop';
  // The original keeps the edit's framing, so that the two line up, unless framing is all there is to compare.
  const before = isRetouched(editor.edits) ? framingOf(editor.edits) : NO_EDITS;
  const framed = comparing ? before : editor.edits;
  const part = cropping ? wholeOf(photo) : cropOf({ photo, edits: framed });
  const view = viewOf(size, part, framed.turns, cropping ? CROP_MARGIN : 0);
  const { gesture, edits } = useStageGestures(editor, view);

  const { scale } = view;
  const middle = middleOf(part);
  const degrees = 90 * framed.turns;
  const window = { width: part.width * scale, height: part.height * scale };
  const sheet = {
    left: -part.x * scale,
    top: -part.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };
  const uris = comparing ? [uri] : [uri, ...frames.map((frame) => frame.uri)];
  const unerased = edits.eraseMasks.filter((trail) => !frames.at(-1)?.eraseMasks.includes(trail));
  const chosen = kit.tool === 'text' && edits.textLayers[kit.layer];

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('editor.photo')}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.stage]}
      >
        <View style={[styles.window, window, { transform: [{ rotate: `${degrees}deg` }] }]}>
          {uris.map((layer) => (
            <Image
              key={layer}
              source={{ uri: layer }}
              resizeMode="stretch"
              fadeDuration={0}
              style={[styles.sheet, sheet]}
            />
          ))}
          {!comparing && (
            <Ink edits={edits} part={part} size={window}>
              {unerased.map((trail, index) => (
                <TrailLine key={index} trail={trail} colour={alpha(inks.teal.colour, 0.55)} />
              ))}
            </Ink>
          )}
        </View>
        {!comparing && (cropping || chosen) && (
          <Svg width={size.width} height={size.height} style={styles.sheet}>
            <G
              transform={`translate(${size.width / 2} ${size.height / 2}) rotate(${degrees}) scale(${scale}) translate(${-middle.x} ${-middle.y})`}
            >
              {cropping && <CropGuide crop={cropOf({ photo, edits })} photo={photo} point={1 / scale} />}
              {chosen && <TextGuide layer={chosen} point={1 / scale} />}
            </G>
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  window: { flexShrink: 0, overflow: 'hidden', pointerEvents: 'none' },
  sheet: { position: 'absolute', pointerEvents: 'none' },
});
