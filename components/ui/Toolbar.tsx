import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

interface Props {
  children: ReactNode;
}

/** Holds chips or a search field in the gutter, fixed above a list. */
export function Toolbar({ children }: Props) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: space.gap, paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: space.tight },
});
