import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/account/Avatar';
import { Row, type RowProps } from '@/components/ui/Row';
import type { Person } from '@/lib/base/types';

interface Props extends Partial<RowProps> {
  person: Person;
}

export const openProfile = ({ id }: Person): void => router.push({ pathname: '/people/[id]', params: { id } });

/** Name and handle, leading to their profile. Any of Row's props can replace these. */
export function PersonRow({ person, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar person={person} />}
      title={person.displayName}
      caption={t('people.handle', { handle: person.handle })}
      onPress={() => openProfile(person)}
      {...row}
    />
  );
}
