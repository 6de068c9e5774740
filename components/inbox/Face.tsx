import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import type { Person } from '@/lib/base/types';
import { UnreadDot } from './UnreadDot';

interface Props {
  person: Person;
  unread: boolean;
}

export function Face({ person, unread }: Props) {
  return (
    <View>
      <Avatar person={person} />
      {unread && <UnreadDot on="disc" />}
    </View>
  );
}
