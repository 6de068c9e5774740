import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { Thumbnail } from '@/components/wall/Thumbnail';
import { logMeal } from '@/hooks/composing';
import { openPlace } from '@/hooks/openPlace';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/base/text';
import { onSystemBack } from '@/lib/device/systemBack';
import { listingInWords } from '@/lib/lists/wording';
import { distanceLabel } from '@/lib/places/distance';
import { openState } from '@/lib/places/openState';
import type { PlaceSummary } from '@/lib/reviews/placeSummaries';
import { useFix } from '@/stores/positionStore';
import { radius, space, springs, themedStyles } from '@/theme';
import { pinLook } from './pinLook';

interface Props {
  summary: PlaceSummary;
  onClose(): void;
  /** How much of the map it covers. */
  onHeight(height: number): void;
}

const RISE = 180;
const DISMISS_DISTANCE = 50;

/** Unlike the app's other sheets it has no backdrop, so the map and its pins stay within reach. */
export function PlaceSheet({ summary, onClose, onHeight }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { place, verdict, dish, cover, lists } = summary;
  const facts = dotted(distanceLabel(place, useFix()), openState(place, useNow()).label);
  const homeBar = useSafeAreaInsets().bottom;
  const lowered = useSharedValue(RISE);

  useAnnouncement(dotted(place.name, facts));
  useEffect(() => lowered.set(withSpring(0, springs.firm)), [lowered]);
  useFocusEffect(useCallback(() => onSystemBack(onClose), [onClose]));

  const drag = Gesture.Pan()
    .activeOffsetY(space.wide)
    .onUpdate(({ translationY }) => lowered.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else lowered.set(withSpring(0, springs.firm));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: lowered.get() }] }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        role="dialog"
        aria-label={place.name}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height - homeBar)}
        style={[styles.sheet, { bottom: -homeBar, paddingBottom: homeBar + space.gutter }, slide]}
      >
        <View style={styles.handle} />
        <View style={styles.summary}>
          <Thumbnail photo={cover} size={68} {...pinLook(summary)} />
          <View style={styles.words}>
            <Txt variant="heading" role="heading" aria-level={2} numberOfLines={2} style={styles.name}>
              {place.name}
            </Txt>
            <Txt variant="caption">{facts}</Txt>
            <View style={styles.standing}>
              {verdict && <VerdictBadge verdict={verdict} />}
              <Txt variant="caption" color={verdict ? 'fgBody' : 'highlight'} numberOfLines={1} style={styles.words}>
                {dotted(dish, listingInWords(lists)) || place.address}
              </Txt>
            </View>
          </View>
        </View>
        <IconButton
          bare
          icon="close"
          color="fgQuiet"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
        <ButtonRow>
          <Button
            grow
            kind="outline"
            label={t(verdict ? 'map.sheet.logAgain' : 'map.sheet.log')}
            onPress={() => logMeal(place)}
          />
          <Button grow label={t('map.sheet.view')} onPress={() => openPlace(place.id)} />
        </ButtonRow>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((c) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: 14,
    paddingTop: 10,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: c.hairline,
    backgroundColor: c.panel,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radius.round, backgroundColor: c.fieldEdge },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.wide },
  words: { flex: 1, gap: 2 },
  name: { paddingRight: 32 },
  standing: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  close: { position: 'absolute', top: space.gap, right: space.tight },
}));
