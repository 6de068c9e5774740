import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function FindFriendsButton() {
  const { t } = useTranslation();
  return <Button icon="person-add" label={t('people.find.title')} onPress={() => router.navigate('/people/find')} />;
}
