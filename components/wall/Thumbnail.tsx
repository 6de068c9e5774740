import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { PhotoRef } from '@/lib/base/types';
import { sizes, tint, useTheme, type ColorName } from '@/theme';

interface Props {
  photo: PhotoRef | null;
  /** These two stand in for a missing photo. */
  icon: IconName;
  color: ColorName;
  size?: number;
}

/** A meal's cover at the start of a row. */
export function Thumbnail({ photo, icon, color, size = sizes.touch }: Props) {
  const { colors } = useTheme();
  const square = { width: size, height: size, borderRadius: Math.round(size / 4.5) };
  if (photo) return <PhotoImage photo={photo} size="small" style={square} />;
  return (
    <View style={[square, styles.centre, tint(colors[color])]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.44)} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
