import { useState } from 'react';
import { packPart } from '@/lib/archive/pack';
import { planExport, type ExportPlan, type Part } from '@/lib/archive/plan';
import { Cancelled, throwIfCancelled, UserError } from '@/lib/base/errors';
import { services } from '@/lib/boot/services';
import { forgetSharedZips, shareZip } from '@/lib/device/shareZip';
import { downloadAllPictures } from '@/lib/sync/downloads';
import { t } from '@/locales';
import { confirm } from '@/stores/promptStore';
import { finishArrivals } from './addingPhotos';
import { finishRenders } from './savingEdits';
import type { ArchiveTask, Step } from './useArchiveTask';

async function prepare(step: Step): Promise<ExportPlan> {
  step(t('archive.export.finishing'));
  await finishArrivals();
  await finishRenders();

  const { onProgress, signal } = step(t('archive.export.fetching'));
  // Whatever could not be fetched is counted by the plan, and asked about below.
  await downloadAllPictures(services(), (done, total) => onProgress(done / Math.max(1, total)), signal).catch(() =>
    throwIfCancelled(signal),
  );

  const plan = await planExport(services(), step(t('archive.export.reading')));
  const question = {
    title: t('archive.export.missingTitle', { count: plan.missingPhotos }),
    body: t('archive.export.missing'),
    action: t('archive.export.without'),
  };
  if (plan.missingPhotos > 0 && !(await confirm(question))) throw new Cancelled();
  return plan;
}

export function useExport({ run }: ArchiveTask) {
  const [plan, setPlan] = useState<ExportPlan | null>(null);
  const [shared, setShared] = useState<Part[]>([]);

  async function share(planned: ExportPlan, part: Part, step: Step) {
    const { part: number, parts } = part.journal;
    const task = step(t(parts > 1 ? 'archive.export.packingPart' : 'archive.export.packing', { part: number, parts }));
    await shareZip(part.name, (write) => packPart(services(), planned, part, { ...task, write })).catch(
      (cause: unknown) => {
        throw cause instanceof Cancelled ? cause : new UserError('archive.export.failed', {}, { cause });
      },
    );
    setShared((before) => [...before, part]);
  }

  const start = () =>
    run('export', async (step) => {
      setPlan(null);
      setShared([]);
      forgetSharedZips();
      const planned = await prepare(step);
      setPlan(planned);
      for (const part of planned.parts) await share(planned, part, step);
    });

  // A share sheet does not say whether it was used or dismissed, so every part can be offered again.
  const shareAgain = (part: Part) => plan && run('export', (step) => share(plan, part, step));

  return { parts: plan?.parts ?? [], shared, start, shareAgain };
}
