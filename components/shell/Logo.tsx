import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_SHAPES } from '@/constants/logo';
import { alpha, palettes, useTheme } from '@/theme';

interface Props {
  size: number;
}

export function Logo({ size }: Props) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-30 -30 160 160">
      <Circle
        cx={50}
        cy={50}
        r={78}
        fill={alpha(colors.action, 0.06)}
        stroke={alpha(colors.action, 0.3)}
        strokeWidth={1.5}
      />
      <Circle cx={50} cy={50} r={63} fill={palettes.dark.panel} stroke={palettes.dark.highlight} strokeWidth={2.5} />
      {LOGO_SHAPES.map(({ color, opacity, path }) => (
        <Path key={path} d={path} fill={palettes.dark[color]} opacity={opacity} />
      ))}
    </Svg>
  );
}
