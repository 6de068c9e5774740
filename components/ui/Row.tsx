import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { space, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface RowProps {
  title: string;
  caption?: string | null;
  icon?: IconName;
  /** The icon's colour. */
  color?: ColorName;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Something to read at the end, such as a badge. It takes the chevron's place. */
  trailing?: ReactNode;
  /** A control of its own, kept outside the part that is pressed. */
  action?: ReactNode;
  /** More lines under the caption. */
  children?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  /** Makes the row a checkbox with a tick, or a radio button if `role` says so. */
  checked?: boolean;
  role?: Role;
  label?: string;
  /** No side padding, for a row that is not in a card. */
  flush?: boolean;
  chevron?: boolean;
  /** Keeps title and caption to a line each. */
  brief?: boolean;
}

export function Row(props: RowProps) {
  const { title, caption, icon, color, leading, trailing, action, children, onPress, checked, flush } = props;
  const { chevron = Boolean(onPress) && !trailing && !action && checked === undefined } = props;
  const content = (
    <>
      {leading ?? (icon && <IconDisc name={icon} color={color} />)}
      <View style={styles.words}>
        <Txt variant="row" color={props.titleColor} numberOfLines={props.brief ? 1 : 2}>
          {title}
        </Txt>
        {caption ? (
          <Txt variant="caption" numberOfLines={props.brief ? 1 : 4}>
            {caption}
          </Txt>
        ) : null}
        {children}
      </View>
      {trailing}
      {checked !== undefined && props.role !== 'switch' && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={checked ? 'action' : 'fieldEdge'}
        />
      )}
      {chevron && <Icon name="chevron-forward" size={18} color="fgQuiet" />}
    </>
  );
  return (
    <View style={[styles.row, !flush && styles.padded]}>
      {onPress ? (
        <Tap
          role={props.role ?? (checked === undefined ? 'button' : 'checkbox')}
          aria-checked={checked}
          label={props.label}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={styles.main}
        >
          {content}
        </Tap>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  padded: { paddingHorizontal: 14 },
  main: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 11 },
  words: { flex: 1, gap: 1 },
});
