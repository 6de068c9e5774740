import { useEffect, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { joinStyles } from '@/components/ui/joinStyles';
import { Txt } from '@/components/ui/Txt';
import { CODE_LENGTH, codeRule } from '@/lib/account/rules';
import { radius, sizes, themedStyles, tint, useTheme } from '@/theme';

interface Props {
  code: string;
  onChange(code: string): void;
  /** The boxes shake when this turns true. */
  wrong: boolean;
  ref?: Ref<TextInput>;
}

const SHAKE = [-10, 10, -7, 7, -3, 0];

/** One unseen input lies over the boxes, so that pasting, autofill and deleting work as in any field. */
export function CodeBoxes({ code, onChange, wrong, ref }: Props) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (wrong) offset.set(withSequence(...SHAKE.map((to) => withTiming(to, { duration: 55 }))));
  }, [wrong, offset]);

  return (
    <Animated.View style={[styles.boxes, shake]}>
      {Array.from({ length: CODE_LENGTH }, (_, at) => (
        <View
          key={at}
          aria-hidden
          style={joinStyles(styles, 'box', { filled: at < code.length, next: focused && at === code.length, wrong })}
        >
          <Txt center variant="subtitle">
            {code[at]}
          </Txt>
        </View>
      ))}
      <TextInput
        ref={ref}
        autoFocus
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={(typed) => onChange(codeRule.read(typed))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles((c) => ({
  boxes: { flexDirection: 'row', alignSelf: 'center', gap: 7 },
  box: {
    width: 42,
    height: sizes.control,
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: c.fieldEdge,
    backgroundColor: c.panel,
  },
  filled: tint(c.action),
  next: { borderWidth: 2, borderColor: c.action },
  wrong: { borderColor: c.hazard },
  // iOS sends no touches to a view under 0.01, and Android offers no Paste where the caret is hidden.
  input: { width: '100%', opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
