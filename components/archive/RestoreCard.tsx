import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { ArchiveTask } from '@/hooks/useArchiveTask';
import { useRestore } from '@/hooks/useRestore';
import { RestoreOutcome } from './RestoreOutcome';
import { TaskProgress } from './TaskProgress';

interface Props {
  task: ArchiveTask;
}

export function RestoreCard({ task }: Props) {
  const { t } = useTranslation();
  const { counts, missing, start, revive } = useRestore(task);
  const { progress, cancel } = task;
  return (
    <Card>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('archive.restore.title')}
      </Txt>
      {counts ? (
        <RestoreOutcome counts={counts} missing={missing} onRevive={revive} />
      ) : (
        <Txt>{t('archive.restore.body')}</Txt>
      )}
      {progress?.kind === 'restore' ? (
        <TaskProgress progress={progress} onCancel={cancel} />
      ) : (
        <Button
          kind="outline"
          icon="download-outline"
          label={t('archive.restore.action')}
          disabled={progress !== null}
          onPress={start}
        />
      )}
    </Card>
  );
}
