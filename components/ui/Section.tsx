import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Txt } from './Txt';

interface Props {
  title: string;
  /** Left out where the title is a row of a long list. */
  children?: ReactNode;
}

export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <Txt variant="label" role="heading" aria-level={2}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Pages and lists already keep `space.wide` between their children.
  section: { gap: space.gap, paddingTop: space.section - space.wide },
});
