import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useAvatarUri } from '@/hooks/useAvatarUri';
import type { Person } from '@/lib/base/types';
import { radius, tint, useTheme } from '@/theme';

interface Props {
  /** Null draws nobody in particular. */
  person: Pick<Person, 'id' | 'displayName' | 'avatarKey'> | null;
  size?: number;
  ring?: boolean;
  /** A picture that is chosen but not yet saved. */
  previewUri?: string | null;
}

const INKS = ['action', 'highlight', 'letdown', 'gem'] as const;

const initialOf = (name = '') => /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();

/** Always decoration: a name stands beside it. */
export function Avatar({ person, size = 40, ring, previewUri }: Props) {
  const { colors } = useTheme();
  const savedUri = useAvatarUri(person?.avatarKey ?? null);
  const uri = previewUri ?? savedUri;
  const ink = INKS[parseInt(person?.id.slice(-1) || '0', 16) % INKS.length];
  const initial = initialOf(person?.displayName);
  const lettering = { fontSize: Math.max(11, size * 0.4), lineHeight: size * 0.6 };

  return (
    <View aria-hidden style={ring && [styles.ring, { borderColor: colors[ink] }]}>
      <View style={[styles.disc, tint(colors[ink]), { width: size, height: size }]}>
        {initial ? (
          <Txt center variant="heading" color={ink} allowFontScaling={false} style={lettering}>
            {initial}
          </Txt>
        ) : (
          <Icon name="person" color={ink} size={Math.round(size * 0.44)} />
        )}
        {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.round },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round, overflow: 'hidden' },
});
