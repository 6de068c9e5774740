import { useTranslation } from 'react-i18next';
import { ExportCard } from '@/components/archive/ExportCard';
import { RestoreCard } from '@/components/archive/RestoreCard';
import { Page } from '@/components/ui/Page';
import { useArchiveTask } from '@/hooks/useArchiveTask';

export default function DataScreen() {
  const { t } = useTranslation();
  const task = useArchiveTask();
  return (
    <Page title={t('archive.title')}>
      <ExportCard task={task} />
      <RestoreCard task={task} />
    </Page>
  );
}
