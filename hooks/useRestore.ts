import { useEffect, useState } from 'react';
import type { PartLabel } from '@/lib/archive/format';
import { missingParts, restoreArchives, type Restored } from '@/lib/archive/restore';
import { Cancelled } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { services } from '@/lib/boot/services';
import { pickDocuments, type PickedDocument } from '@/lib/device/documents';
import { discardPickedCopies } from '@/lib/device/pickedCopies';
import { t } from '@/locales';
import { notify, showError, snack } from '@/stores/promptStore';
import type { ArchiveTask } from './useArchiveTask';

function sayRefused(refused: Restored['refused']): void {
  const count = refused.length;
  const causes = refused.map(({ name, cause }) => t('archive.restore.refusal', { name, cause: explain(cause) }));
  void notify(
    t('archive.restore.refusedTitle', { count }),
    [...causes, t('archive.restore.unchanged', { count })].join('\n\n'),
  );
}

export function useRestore({ run }: ArchiveTask) {
  const [last, setLast] = useState<{ documents: PickedDocument[]; counts: Restored['counts'] } | null>(null);
  const [labels, setLabels] = useState<PartLabel[]>([]);

  // `revive` reads the picker's cached copies again, so they are deleted only on unmount.
  useEffect(() => discardPickedCopies, []);

  const restore = (documents: PickedDocument[], revive: boolean) =>
    run('restore', async (step) => {
      setLast(null);
      try {
        const { counts, refused, restored } = await restoreArchives(services(), documents, {
          ...step(t('archive.restore.working')),
          revive,
        });
        if (refused.length > 0) sayRefused(refused);
        if (restored.length > 0) setLast({ documents, counts });
        setLabels((before) => [...before, ...restored]);
      } catch (error) {
        if (!(error instanceof Cancelled)) throw error;
        snack(t('archive.restore.stopped', { count: documents.length }));
      }
    });

  async function start() {
    const documents = await pickDocuments({ multiple: true }).catch(showError);
    if (documents?.length) await restore(documents, false);
  }

  return {
    counts: last?.counts,
    missing: missingParts(labels),
    start,
    revive: () => last && restore(last.documents, true),
  };
}
