import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, space, themedStyles } from '@/theme';

interface Props {
  count?: number;
  height?: number;
}

/** Pulsing blocks in the shape of what is loading. */
export function Skeleton({ count = 4, height = 64 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.4);
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.blocks, pulse]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((c) => ({
  blocks: { gap: space.wide },
  block: { borderRadius: radius.card, backgroundColor: c.inset },
}));
