import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { Page } from '@/components/ui/Page';
import { TopTabs } from '@/components/ui/TopTabs';
import { useSignInSteps } from '@/hooks/useSignInSteps';
import { useRuledField } from '@/hooks/useRuledField';
import { emailRule } from '@/lib/account/rules';
import { CodeStep } from './CodeStep';
import { EmailStep, type EntryMode } from './EmailStep';
import { NewPasswordForm } from './NewPasswordForm';
import { ProfileStep } from './ProfileStep';
import { StepHeading } from './StepHeading';

const MODES = ['signIn', 'createAccount'] as const;

export function SignInFlow() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<EntryMode>('signIn');
  const email = useRuledField(emailRule);
  const { step, goTo, enter, finish } = useSignInSteps();

  switch (step.name) {
    case 'email': {
      const tabs = MODES.map((value) => ({ value, label: t(`account.${value}`) }));
      return (
        <Page title={t('account.title')} top={<TopTabs<EntryMode> tabs={tabs} value={mode} onChange={setMode} />}>
          <EmailStep
            mode={mode}
            email={email}
            onCodeSent={(purpose) => goTo({ name: 'code', purpose, sentTo: email.value })}
            onLogin={enter}
          />
        </Page>
      );
    }
    case 'code':
      return (
        <Page title={t('account.title')}>
          <CodeStep
            email={step.sentTo}
            purpose={step.purpose}
            onLogin={step.purpose === 'recover' ? (login) => goTo({ name: 'newPassword', login }) : enter}
          />
        </Page>
      );
    case 'newPassword':
      return (
        <Page title={t('account.title')}>
          <StepHeading
            emblem={<IconDisc name="key" size={60} />}
            title={t('account.recover.title')}
            body={t('account.recover.body')}
          />
          <NewPasswordForm onSaved={() => enter(step.login)} />
        </Page>
      );
    case 'profile':
      return <ProfileStep onDone={finish} />;
  }
}
