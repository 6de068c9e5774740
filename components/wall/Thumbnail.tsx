import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { PhotoRef } from '@/lib/base/types';
import { sizes, tint, useTheme, type Accent } from '@/theme';

interface Props {
  photo: PhotoRef | null;
  /** These two stand in for a missing photo. */
  icon: IconName;
  color: Accent;
}

/** A meal's cover at the start of a row. */
export function Thumbnail({ photo, icon, color }: Props) {
  const { colors } = useTheme();
  if (photo) return <PhotoImage photo={photo} size="small" style={styles.square} />;
  return (
    <View style={[styles.square, styles.centre, tint(colors[color])]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: sizes.touch, height: sizes.touch, borderRadius: 10 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
