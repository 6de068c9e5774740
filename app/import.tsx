import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ImportFlow } from '@/components/importing/ImportFlow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { pickImportFile } from '@/hooks/startImport';
import { useImportStore } from '@/stores/importStore';

export default function ImportScreen() {
  const { t } = useTranslation();
  const { list } = useLocalSearchParams<{ list?: string }>();
  const { file, picks } = useImportStore();
  if (file) return <ImportFlow key={picks} file={file} listId={list} />;
  return (
    <Page title={t('lists.import')}>
      <Notice icon="map" title={t('importing.start.title')} body={t('importing.start.body')}>
        <Button label={t('importing.chooseFile')} onPress={pickImportFile} />
      </Notice>
    </Page>
  );
}
