import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import type { ArchiveTask } from '@/hooks/useArchiveTask';
import { useExport } from '@/hooks/useExport';
import { useLive } from '@/hooks/useLive';
import { readHoldings } from '@/lib/archive/holdings';
import { ExportParts } from './ExportParts';
import { TaskProgress } from './TaskProgress';

interface Props {
  task: ArchiveTask;
}

export function ExportCard({ task }: Props) {
  const { t } = useTranslation();
  const holdings = useLive(readHoldings, ['reviews', 'photos', 'lists']);
  const { parts, shared, start, shareAgain } = useExport(task);
  const { progress, cancel } = task;
  return (
    <>
      <Card>
        <Txt variant="heading" role="heading" aria-level={2}>
          {t('archive.export.title')}
        </Txt>
        <Txt>{t('archive.export.body')}</Txt>
        <Loaded live={holdings} skeleton={<Skeleton count={3} height={54} />}>
          {({ meals, photos, lists }) => (
            <RowGroup flush>
              <Row
                flush
                icon="restaurant"
                title={t('archive.meals', { count: meals })}
                caption={t('archive.export.mealsAs')}
              />
              <Row
                flush
                icon="images"
                title={t('archive.photos', { count: photos })}
                caption={t('archive.export.photosAs')}
              />
              <Row
                flush
                icon="bookmark"
                title={t('archive.lists', { count: lists })}
                caption={t('archive.export.listsAs')}
              />
            </RowGroup>
          )}
        </Loaded>
        {progress?.kind === 'export' ? (
          <TaskProgress progress={progress} onCancel={cancel} />
        ) : (
          <Button
            icon="share-outline"
            label={t('archive.export.action')}
            disabled={progress !== null}
            onPress={start}
          />
        )}
      </Card>
      {(parts.length > 1 || shared.length > 0) && (
        <ExportParts parts={parts} shared={shared} busy={progress !== null} onShare={shareAgain} />
      )}
    </>
  );
}
