import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect as Box } from 'react-native-svg';
import type { Rect, Size } from '@/lib/base/geometry';
import { pathOf } from '@/lib/photos/editing/ink';
import { labelOf, LINE_HEIGHT, linesOf } from '@/lib/photos/editing/lettering';
import type { PhotoEdits, TextLayer, Trail } from '@/lib/photos/edits';
import { inks } from '@/theme';
import { InkLine } from './InkLine';

/** Text is set at one size and then scaled, so that it lies the same on screen and in the file. */
const SET_SIZE = 100;
/** From the middle of a line down to its baseline, in Inter. */
const BASELINE = 0.36;

export const TrailLine = memo(function TrailLine({ trail, colour }: { trail: Trail; colour: string }) {
  return (
    <Path
      d={pathOf(trail)}
      fill="none"
      stroke={colour}
      strokeWidth={trail.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const Lettering = memo(function Lettering({ layer }: { layer: TextLayer }) {
  const { colour, contrast } = inks[layer.ink];
  const { width, height } = labelOf({ ...layer, size: SET_SIZE });
  const lines = linesOf(layer.text);
  const baselineOf = (index: number) => SET_SIZE * (LINE_HEIGHT * (index - (lines.length - 1) / 2) + BASELINE);
  return (
    <G transform={`translate(${layer.x} ${layer.y}) rotate(${layer.angle}) scale(${layer.size / SET_SIZE})`}>
      {layer.onLabel && (
        <Box x={-width / 2} y={-height / 2} width={width} height={height} rx={SET_SIZE / 3} fill={colour} />
      )}
      {lines.map((text, index) => (
        <InkLine
          key={index}
          text={text}
          y={baselineOf(index)}
          size={SET_SIZE}
          room={width}
          colour={layer.onLabel ? contrast : colour}
        />
      ))}
    </G>
  );
});

interface Props {
  edits: PhotoEdits;
  /** The part of the original to draw, and the size to draw it at. */
  part: Rect;
  size: Size;
  children?: ReactNode;
  ref?: Ref<Svg>;
}

/** Strokes and text. The screen and the saved file both get them from here. */
export function Ink({ edits, part, size, children, ref }: Props) {
  return (
    <Svg
      ref={ref}
      {...size}
      viewBox={`${part.x} ${part.y} ${part.width} ${part.height}`}
      preserveAspectRatio="none"
      style={styles.ink}
    >
      {edits.strokes.map((stroke, index) => (
        <TrailLine key={index} trail={stroke} colour={inks[stroke.ink].colour} />
      ))}
      {edits.textLayers.map((layer, index) => (
        <Lettering key={index} layer={layer} />
      ))}
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  ink: { position: 'absolute' },
});
