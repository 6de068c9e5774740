import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Entrance } from '@/components/ui/Entrance';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/theme';

interface Props {
  icon?: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

export function StepHeading({ icon, title, body, children }: Props) {
  return (
    <Entrance style={styles.heading}>
      {icon && <IconDisc name={icon} size={60} />}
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
