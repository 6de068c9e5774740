import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Accent } from '@/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { PlaceSetting } from './PlaceSetting';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  color?: Accent;
  title: string;
  body: string;
  /** The buttons that put it right. */
  children?: ReactNode;
}

/** An empty, signed-out or failed state. */
export function Notice({ icon, color, title, body, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <PlaceSetting icon={icon} color={color} />
      </View>
      <Txt center variant="heading" role="heading" aria-level={2}>
        {title}
      </Txt>
      <Txt center>{body}</Txt>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap, padding: space.section },
  picture: { alignItems: 'center', paddingVertical: space.gap },
  actions: { gap: space.gap, paddingTop: space.wide },
});
