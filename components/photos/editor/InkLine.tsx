import { Text, TSpan } from 'react-native-svg';
import { fonts } from '@/theme';

export interface InkLineProps {
  text: string;
  /** The baseline. The line is centred on x = 0. */
  y: number;
  size: number;
  /** A width that the line is sure to fit in. */
  room: number;
  colour: string;
}

// With `inlineSize` a phone hands the line to its own text engine. Without it, letters are laid down one by one, which
// breaks joined scripts, right-to-left text and composed emoji.
export function InkLine({ text, y, size, room, colour }: InkLineProps) {
  return (
    <Text fontFamily={fonts.heavy} fontSize={size} textAnchor="middle" fill={colour}>
      <TSpan x={-room} y={y} inlineSize={2 * room}>
        {text}
      </TSpan>
    </Text>
  );
}
