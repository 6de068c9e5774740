import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { pickList } from '@/components/lists/pickList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { goBack } from '@/hooks/goBack';
import { pickImportFile } from '@/hooks/startImport';
import { useImport, type Proposal } from '@/hooks/useImport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { explain } from '@/lib/base/explain';
import type { PickedDocument } from '@/lib/device/documents';
import { refusalTitle } from '@/lib/importing/wording';
import { confirm } from '@/stores/promptStore';
import { ImportSummary } from './ImportSummary';

interface Props {
  file: PickedDocument;
  /** The list that the user came from. */
  listId?: string;
}

export function ImportFlow({ file, listId }: Props) {
  const { t } = useTranslation();
  const { state, save, cancel, changeList, lookUpAgain } = useImport(file, listId);
  const title = t('importing.title');

  useLeaveGuard(state.stage === 'saving', () =>
    confirm({
      title: t('importing.stop.title'),
      body: t('importing.allOrNothing'),
      action: t('importing.stop.action'),
      dismissLabel: t('importing.stop.stay'),
      danger: true,
    }),
  );

  async function chooseList(proposal: Proposal) {
    const list = await pickList();
    if (list) await changeList(proposal, list);
  }

  if (state.stage === 'refused') {
    return (
      <Page title={title}>
        <Notice icon="document" color="hazard" title={refusalTitle(state.error)} body={explain(state.error)}>
          <Button label={t('importing.chooseAnother')} onPress={pickImportFile} />
        </Notice>
      </Page>
    );
  }

  if ('share' in state) {
    const saving = state.stage === 'saving';
    const stage = t(`importing.stages.${state.stage}`);
    return (
      <Page title={title}>
        <Notice icon="map" title={stage} body={t(saving ? 'importing.allOrNothing' : 'importing.nothingYet')}>
          <Segments done={state.share} total={1} label={stage} />
          <Button kind="plain" label={t('common.cancel')} onPress={saving ? cancel : goBack} />
        </Notice>
      </Page>
    );
  }

  const { proposal } = state;
  const { list } = proposal;
  const done = state.stage === 'done';
  const openList = (id: string) =>
    id === listId ? goBack() : router.replace({ pathname: '/list/[id]', params: { id } });
  const footer = !list ? (
    <Button label={t('importing.chooseList')} onPress={() => chooseList(proposal)} />
  ) : done ? (
    <ButtonRow>
      <Button
        grow
        kind="outline"
        label={t('lists.showOnMap')}
        onPress={() => router.replace({ pathname: '/map', params: { list: list.id } })}
      />
      <Button grow label={t('importing.openList')} onPress={() => openList(list.id)} />
    </ButtonRow>
  ) : (
    <Button label={t('importing.confirm')} onPress={() => save(proposal, list)} />
  );

  return (
    <Page title={title} footer={footer}>
      <ImportSummary
        fileName={file.name}
        proposal={proposal}
        done={done}
        onChooseList={() => chooseList(proposal)}
        onLookUpAgain={() => lookUpAgain(proposal)}
      />
    </Page>
  );
}
