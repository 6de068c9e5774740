import { View } from 'react-native';
import { themedStyles } from '@/theme';

interface Props {
  /** Lines up with rows that have no side padding. */
  flush?: boolean;
}

export function Divider({ flush }: Props) {
  const styles = useStyles();
  return <View style={[styles.line, !flush && styles.inset]} />;
}

const useStyles = themedStyles((c) => ({
  line: { height: 1, backgroundColor: c.hairline },
  inset: { marginHorizontal: 14 },
}));
