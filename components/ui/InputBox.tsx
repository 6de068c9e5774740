import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, sizes, themedStyles, typeScale, useTheme } from '@/theme';
import { joinStyles } from './joinStyles';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'children'> {
  label: string;
  invalid?: boolean;
  /** For a multiline input that holds a sentence or two. */
  compact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered input inside Field and SearchField. */
export function InputBox({ label, invalid, compact, leading, trailing, onFocus, onBlur, ...input }: InputBoxProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={joinStyles(styles, 'box', { focused, invalid })}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.fgQuiet}
        cursorColor={colors.action}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={joinStyles(styles, 'input', { multiline: input.multiline, compact, afterLeading: leading })}
        {...input}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: c.fieldEdge,
    backgroundColor: c.panel,
  },
  focused: { borderColor: c.action, boxShadow: `0 0 0 1px ${c.action}` },
  invalid: { borderColor: c.hazard, boxShadow: `0 0 0 1px ${c.hazard}` },
  leading: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingHorizontal: 14,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: c.fgStrong,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  compact: { minHeight: 68, maxHeight: 110 },
  afterLeading: { paddingLeft: 8 },
  multiline: {
    minHeight: 100,
    maxHeight: 220,
    paddingTop: 13,
    paddingBottom: 13,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
