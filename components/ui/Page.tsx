import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '@/theme';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { Scroller } from './Scroller';

interface Props extends PageHeaderProps {
  children: ReactNode;
  /** False where the content scrolls by itself, or not at all. It then gets no gutter. */
  scroll?: boolean;
  onRefresh?(): Promise<unknown>;
  /** Fixed under the header, such as a Strip. */
  top?: ReactNode;
  /** Fixed above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** A screen on the stack. */
export function Page({ children, scroll = true, onRefresh, top, footer, ...header }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <PageHeader {...header} />
      {top}
      <View style={styles.body}>{scroll ? <Scroller onRefresh={onRefresh}>{children}</Scroller> : children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.wide }]}>{footer}</View>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((c) => ({
  page: { flex: 1, backgroundColor: c.canvas },
  body: { flex: 1 },
  footer: {
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingTop: space.wide,
    borderTopWidth: 1,
    borderColor: c.hairline,
    backgroundColor: c.panel,
  },
}));
