import { encode } from 'base64-arraybuffer';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnNumberField } from '@/components/people/OwnNumberField';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { askToShare } from '@/hooks/accountPrompts';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOwnNumber } from '@/hooks/useOwnNumber';
import { useProfileForm } from '@/hooks/useProfileForm';
import { allValid } from '@/hooks/useRuledField';
import { withRetry } from '@/hooks/withRetry';
import { setAvatar } from '@/lib/account/avatars';
import type { Person } from '@/lib/base/types';
import { completeProfile } from '@/lib/boot/accountEntry';
import { signOut } from '@/lib/boot/accountExit';
import { services } from '@/lib/boot/services';
import { showError } from '@/stores/promptStore';
import { AvatarPicker } from './AvatarPicker';
import { ProfileFields } from './ProfileFields';
import { StepHeading } from './StepHeading';

interface Props {
  onDone(person: Person): void;
}

export function ProfileStep({ onDone }: Props) {
  const { t } = useTranslation();
  const form = useProfileForm();
  const number = useOwnNumber();
  const [jpeg, setJpeg] = useState<Uint8Array | null>(null);
  const previewUri = useMemo(() => jpeg && `data:image/jpeg;base64,${encode(new Uint8Array(jpeg).buffer)}`, [jpeg]);
  const release = useLeaveGuard(form.changed || number.props.value !== '');

  const [finish, finishing] = useAction(async () => {
    if (!allValid(form, number)) return;
    const person = await withRetry(() => completeProfile(services(), form.input, askToShare));
    try {
      if (jpeg) await withRetry(() => setAvatar(services(), person.id, jpeg));
      await withRetry(number.save);
    } catch (error) {
      await showError(error, t('account.profile.extrasFailed'));
    }
    release();
    onDone(person);
  });
  const [startAgain, leaving] = useAction(() => signOut(services()));

  return (
    <Page
      title={t('account.profile.page')}
      footer={<Button label={t('common.done')} busy={finishing} onPress={finish} />}
    >
      <StepHeading title={t('account.profile.title')} body={t('account.profile.body')} />
      <AvatarPicker person={{ id: '', avatarKey: null, ...form.input }} previewUri={previewUri} onChange={setJpeg} />
      <ProfileFields form={form} />
      <OwnNumberField {...number.props} />
      <Button
        kind="plain"
        label={t('account.profile.otherAccount')}
        busy={leaving}
        disabled={finishing}
        onPress={startAgain}
      />
    </Page>
  );
}
