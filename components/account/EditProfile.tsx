import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Strip } from '@/components/ui/Strip';
import { goBack } from '@/hooks/goBack';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { withRetry } from '@/hooks/withRetry';
import { setAvatar } from '@/lib/account/avatars';
import { editProfile } from '@/lib/account/profile';
import type { Person } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { openSheet, snack } from '@/stores/promptStore';
import { AvatarPicker } from './AvatarPicker';
import { NewPasswordForm } from './NewPasswordForm';
import { ProfileFields } from './ProfileFields';

interface Props {
  me: Person;
}

export function EditProfile({ me }: Props) {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.email);
  const online = useConnectionStore((state) => state.online);
  const form = useProfileForm(me);
  const release = useLeaveGuard(form.changed);

  const [save, saving] = useAction(async () => {
    if (!form.check()) return;
    if (form.changed) await withRetry(() => editProfile(services(), me.id, form.input));
    snack(t('account.edit.saved'));
    release();
    goBack();
  });

  async function changePassword() {
    const saved = await openSheet<true>({
      title: t('account.edit.changePassword'),
      render: (close) => <NewPasswordForm onSaved={() => close(true)} />,
    });
    if (saved) snack(t('account.edit.passwordSaved'));
  }

  return (
    <Page
      title={t('account.edit.title')}
      top={!online && <Strip text={t('account.needsConnection')} />}
      footer={<Button label={t('common.save')} busy={saving} onPress={save} />}
    >
      <AvatarPicker person={me} onChange={(jpeg) => withRetry(() => setAvatar(services(), me.id, jpeg))} />
      <ProfileFields form={form} />
      <Section title={t('account.edit.signingIn')}>
        <RowGroup>
          <Row icon="mail" title={t('account.email')} caption={email} />
          <Row icon="key" title={t('account.edit.changePassword')} onPress={changePassword} />
        </RowGroup>
      </Section>
    </Page>
  );
}
