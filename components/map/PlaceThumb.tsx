import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import type { PhotoRef } from '@/lib/base/types';
import { radius, tint, useTheme } from '@/theme';
import type { PinLook } from './PinShape';

interface Props extends PinLook {
  cover: PhotoRef | null;
  size: number;
}

/** The latest meal's photo, or else the glyph of the place's pin. */
export function PlaceThumb({ cover, size, color, icon }: Props) {
  const { colors } = useTheme();
  const frame = { width: size, height: size, borderRadius: radius.field };
  if (cover) return <PhotoImage photo={cover} size="small" style={frame} />;
  return (
    <View style={[styles.glyph, tint(colors[color]), frame]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.42)} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { alignItems: 'center', justifyContent: 'center' },
});
