import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface Props {
  message?: string | null;
}

export function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.line}>
      <Icon name="alert-circle" size={16} color="hazard" />
      <Txt variant="caption" color="hazard" style={styles.words}>
        {message}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
});
