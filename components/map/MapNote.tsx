import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** The buttons that put it right. */
  children: ReactNode;
  /** How much of the map it covers. */
  onHeight(height: number): void;
}

/** Says why there are no pins, and leaves most of the map in view. */
export function MapNote({ icon, title, body, children, onHeight }: Props) {
  useAnnouncement(title);
  return (
    <View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)} style={styles.note}>
      <Card style={styles.card}>
        <View role="status" style={styles.row}>
          <IconDisc name={icon} size={48} />
          <View style={styles.words}>
            <Txt variant="heading" role="heading" aria-level={2}>
              {title}
            </Txt>
            <Txt variant="caption">{body}</Txt>
          </View>
        </View>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: space.wide, paddingTop: 0 },
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.wide },
  words: { flex: 1, gap: 2 },
});
