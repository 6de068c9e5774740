import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requireSignIn } from '@/hooks/requireSignIn';
import { useAccountStore } from '@/stores/accountStore';

export function SignInButton() {
  const { t } = useTranslation();
  const halfWay = useAccountStore((state) => state.status === 'needsProfile');
  return <Button label={t(halfWay ? 'account.finishProfile' : 'account.signIn')} onPress={requireSignIn} />;
}
