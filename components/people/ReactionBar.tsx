import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFromFriends } from '@/hooks/useFromFriends';
import { useLive } from '@/hooks/useLive';
import { services } from '@/lib/boot/services';
import { countOf, react, readReactions, refreshReactions } from '@/lib/people/reactions';
import { EMOJIS, type Emoji, type Reactions } from '@/lib/people/tables';
import { useAccountStore } from '@/stores/accountStore';
import { showError } from '@/stores/promptStore';
import { springs } from '@/theme';
import { reactionLook } from './reactionLook';
import { Reactors } from './Reactors';

interface Props {
  reviewId: string;
}

function ReactionChip({ reactions, emoji }: { reactions: Reactions; emoji: Emoji }) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { color, icon, outline } = reactionLook[emoji];
  const selected = reactions.mine === emoji;
  const count = countOf(reactions, emoji);
  const name = t(`people.reactions.${emoji}`);

  function toggle() {
    if (!selected) scale.set(withSequence(withTiming(1.12, { duration: 80 }), withSpring(1, springs.lively)));
    react(services(), reactions.id, selected ? null : emoji).catch(showError);
  }

  return (
    <Animated.View style={pop}>
      <Chip
        label={count > 0 ? t('people.reactions.counted', { name, count }) : name}
        icon={selected ? icon : outline}
        accent={color}
        selected={selected}
        onPress={toggle}
      />
    </Animated.View>
  );
}

/** Nothing without an account. */
export function ReactionBar({ reviewId }: Props) {
  const me = useAccountStore((state) => state.me);
  const reactions = useLive(readReactions, ['reactions'], reviewId).data;
  useFromFriends(refreshReactions, reviewId);
  if (!me || !reactions) return null;
  return (
    <View>
      <ChipRow wrap>
        {EMOJIS.map((emoji) => (
          <ReactionChip key={emoji} reactions={reactions} emoji={emoji} />
        ))}
      </ChipRow>
      <Reactors reactions={reactions} me={me} />
    </View>
  );
}
