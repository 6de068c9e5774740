import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '@/theme';
import { Txt } from './Txt';

interface Props {
  title: string;
  caption?: string;
  /** Icon buttons. */
  actions?: ReactNode;
  /** A Scroller or a PagedList, and whatever stays fixed above it. */
  children: ReactNode;
}

/** A screen of the bottom bar. */
export function TabPage({ title, caption, actions, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Txt variant="title" role="heading" numberOfLines={1}>
            {title}
          </Txt>
          {caption ? (
            <Txt variant="caption" numberOfLines={1}>
              {caption}
            </Txt>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  page: { flex: 1, backgroundColor: c.canvas },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingTop: 14,
    paddingBottom: space.tight,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: 10, paddingTop: 3 },
}));
