import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Txt } from '@/components/ui/Txt';
import { withOthersNamed } from '@/hooks/accountPrompts';
import { goBack } from '@/hooks/goBack';
import { useAction } from '@/hooks/useAction';
import { withRetry } from '@/hooks/withRetry';
import { deleteAccount } from '@/lib/boot/accountRemoval';
import { emptyCaches } from '@/lib/boot/leftovers';
import { services } from '@/lib/boot/services';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { confirm, notify } from '@/stores/promptStore';
import { NoAccountPage } from './NoAccountPage';

const LOSSES = [
  ['profile', 'person'],
  ['journal', 'cloud'],
  ['friends', 'people'],
] as const;

export function DeleteAccount() {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.email);
  const online = useConnectionStore((state) => state.online);
  const [erase, setErase] = useState(false);
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const choice = erase ? 'erasePhone' : 'keepJournal';

  // Leaving while photos are still being saved calls the deletion off.
  const attempt = useRef<AbortController>(null);
  const stop = () => attempt.current?.abort();
  useEffect(() => stop, []);

  const [start, busy] = useAction(async () => {
    const warning = t(`account.delete.warning.${choice}`);
    const body = erase ? await withOthersNamed(warning) : warning;
    if (
      !(await confirm({
        title: t('account.delete.confirmTitle'),
        body,
        action: t('account.delete.confirm'),
        danger: true,
      }))
    )
      return;
    const { signal } = (attempt.current = new AbortController());
    const onProgress = (done: number, total: number) => setProgress({ done, total });
    await withRetry(() => deleteAccount(services(), choice, { onProgress, signal })).finally(() => onProgress(0, 0));
    if (erase) emptyCaches();
    if (!signal.aborted) goBack();
    void notify(t('account.delete.doneTitle'), t(`account.delete.done.${choice}`));
  });

  if (!email && !busy) return <NoAccountPage />;

  const downloading = t('account.delete.downloading', progress);
  const footer =
    progress.done < progress.total ? (
      <>
        <Txt variant="caption">{downloading}</Txt>
        <Segments {...progress} label={downloading} />
        <Button kind="outline" label={t('common.cancel')} onPress={stop} />
      </>
    ) : (
      <Button kind="danger" icon="trash-outline" label={t('account.delete.action')} busy={busy} onPress={start} />
    );

  return (
    <Page
      title={t('account.delete.action')}
      top={!online && <Strip text={t('account.needsConnection')} />}
      footer={footer}
    >
      <Txt variant="title" role="heading" aria-level={2}>
        {t('account.delete.title')}
      </Txt>
      <Section title={t('account.delete.goes')}>
        <RowGroup>
          {LOSSES.map(([loss, icon]) => (
            <Row
              key={loss}
              icon={icon}
              title={t(`account.delete.${loss}`)}
              caption={t(`account.delete.${loss}Caption`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('account.delete.phone')}>
        <RowGroup>
          <SwitchRow
            title={t('account.erase.action')}
            caption={t(`account.delete.outcome.${choice}`)}
            value={erase}
            onChange={(on) => busy || setErase(on)}
          />
          <Row title={t('account.delete.exportFirst')} onPress={() => router.navigate('/settings/data')} />
        </RowGroup>
      </Section>
    </Page>
  );
}
