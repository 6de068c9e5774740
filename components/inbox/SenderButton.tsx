import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { openProfile } from '@/components/people/PersonRow';
import { Tap } from '@/components/ui/Tap';
import type { Person } from '@/lib/base/types';
import { sizes } from '@/theme';

interface Props {
  person: Person;
}

/** Every recommendation has one, since the profile is where its sender can be followed, blocked or reported. */
export function SenderButton({ person }: Props) {
  const { t } = useTranslation();
  return (
    <Tap
      label={t('inbox.card.profile', { name: person.displayName })}
      onPress={() => openProfile(person)}
      style={styles.target}
    >
      <Avatar person={person} size={32} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
