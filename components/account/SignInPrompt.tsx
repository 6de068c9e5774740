import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useAccountStore } from '@/stores/accountStore';
import { SignInButton } from './SignInButton';

interface Props {
  title: string;
  body: string;
  icon?: IconName;
}

/** Stands in for whatever needs an account. */
export function SignInPrompt({ title, body, icon = 'people' }: Props) {
  const { t } = useTranslation();
  const unconfigured = useAccountStore((state) => state.status === 'unconfigured');
  if (unconfigured)
    return <Notice icon="phone-portrait" title={t('account.notSetUp.title')} body={t('account.notSetUp.body')} />;
  return (
    <Notice icon={icon} title={title} body={body}>
      <SignInButton />
    </Notice>
  );
}
