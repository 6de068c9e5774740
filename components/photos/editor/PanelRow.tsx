import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  /** For controls that bring their own margins. */
  tight?: boolean;
}

export function PanelRow({ tight, ...view }: Props) {
  return <View style={[styles.row, !tight && styles.spaced]} {...view} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  spaced: { columnGap: space.gap },
});
