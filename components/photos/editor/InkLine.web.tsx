import { fonts } from '@/theme';
import type { InkLineProps } from './InkLine';

const AS_TYPED = { whiteSpace: 'pre', unicodeBidi: 'plaintext', textRendering: 'geometricPrecision' } as const;

export function InkLine({ text, y, size, colour }: InkLineProps) {
  return (
    <text
      y={y}
      fontFamily={`${fonts.heavy}, sans-serif`}
      fontSize={size}
      textAnchor="middle"
      fill={colour}
      style={AS_TYPED}
    >
      {text}
    </text>
  );
}
