import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { usePictureSource } from '@/hooks/usePictureSource';
import type { PhotoRef, PhotoSize } from '@/lib/base/types';
import { themedStyles } from '@/theme';

interface Props {
  photo: PhotoRef;
  size: PhotoSize;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** Left out where the control around it carries the name. */
  label?: string;
}

function FullCopy({ photo, fit }: Pick<Props, 'photo' | 'fit'>) {
  const { uri, status } = usePictureSource(photo, 'full');
  if (!uri || status !== 'found') return null;
  // Android would shrink a local file to the view's size, and zooming in would then show no more.
  return (
    <Image source={{ uri }} resizeMode={fit} resizeMethod="scale" fadeDuration={0} style={StyleSheet.absoluteFill} />
  );
}

/** Anyone's photo, in any state. The small copy is always drawn first, so a full one never starts as a blank. */
export function PhotoImage({ photo, size, fit = 'cover', style, label }: Props) {
  const styles = useStyles();
  const { uri, status } = usePictureSource(photo, 'small');
  return (
    <View
      style={[styles.frame, fit === 'cover' && styles.well, style]}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    >
      {uri && <Image source={{ uri }} resizeMode={fit} fadeDuration={120} style={StyleSheet.absoluteFill} />}
      {size === 'full' && <FullCopy photo={photo} fit={fit} />}
      {status === 'unfinished' && uri && <View style={[StyleSheet.absoluteFill, styles.dimmed]} />}
      {status === 'unfinished' && <Spinner silent color={uri ? 'onPhoto' : 'fgQuiet'} />}
      {status === 'missing' && <Icon name="image-outline" size={22} color="fieldEdge" />}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  well: { backgroundColor: c.inset },
  dimmed: { backgroundColor: c.backdrop },
}));
