// Drawn in pixels of the original. `point` is how many of those make a point on screen.
import { Circle, G, Path, Rect as Box } from 'react-native-svg';
import { wholeOf, type Rect, type Size } from '@/lib/base/geometry';
import { labelOf } from '@/lib/photos/editing/lettering';
import type { TextLayer } from '@/lib/photos/edits';
import { inks, useTheme } from '@/theme';

const outline = ({ x, y, width, height }: Rect) => `M${x} ${y}h${width}v${height}h${-width}z`;

export function CropGuide({ crop, photo, point }: { crop: Rect; photo: Size; point: number }) {
  const { colors } = useTheme();
  const { x, y, width, height } = crop;
  const arm = Math.min(20 * point, width / 3, height / 3);
  const thirds = [1, 2].map((n) => `M${x + (n * width) / 3} ${y}v${height}M${x} ${y + (n * height) / 3}h${width}`);
  const corners = [
    `M${x} ${y + arm}v${-arm}h${arm}`,
    `M${x + width - arm} ${y}h${arm}v${arm}`,
    `M${x + width} ${y + height - arm}v${arm}h${-arm}`,
    `M${x + arm} ${y + height}h${-arm}v${-arm}`,
  ];
  return (
    <G fill="none">
      <Path d={outline(wholeOf(photo)) + outline(crop)} fillRule="evenodd" fill={colors.photoShade} />
      <Path d={thirds.join('')} stroke={colors.onPhoto} strokeOpacity={0.45} strokeWidth={point} />
      <Path d={outline(crop)} stroke={colors.onPhoto} strokeWidth={1.5 * point} />
      <Path
        d={corners.join('')}
        stroke={inks.teal.colour}
        strokeWidth={5 * point}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function TextGuide({ layer, point }: { layer: TextLayer; point: number }) {
  const { colour, contrast } = inks.teal;
  const label = labelOf(layer);
  const [width, height] = [label.width / point + 6, label.height / point + 6];
  return (
    <G fill="none" transform={`translate(${layer.x} ${layer.y}) rotate(${layer.angle}) scale(${point})`}>
      <Box x={-width / 2} y={-height / 2} width={width} height={height} rx={6} stroke={colour} strokeWidth={1.5} />
      <G transform={`translate(${width / 2} ${height / 2})`}>
        <Circle r={12} fill={colour} />
        <Path
          d="M-4.5 0v-4.5h4.5M4.5 0v4.5h-4.5M-4 -4L4 4"
          stroke={contrast}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </G>
  );
}
