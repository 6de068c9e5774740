import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Entrance } from '@/components/ui/Entrance';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/theme';

interface Props {
  emblem?: ReactNode;
  title: string;
  body: string;
  children?: ReactNode;
}

export function StepHeading({ emblem, title, body, children }: Props) {
  return (
    <Entrance style={styles.heading}>
      {emblem}
      <Txt center variant="title" role="heading" aria-level={2}>
        {title}
      </Txt>
      <Txt center>{body}</Txt>
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.gap, paddingVertical: space.gap },
});
