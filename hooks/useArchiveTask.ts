import { useEffect, useRef, useState } from 'react';
import type { Task } from '@/lib/archive/format';
import { sha256 } from '@/lib/device/digest';
import { t } from '@/locales';
import { confirm } from '@/stores/promptStore';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

export interface Progress {
  kind: 'export' | 'restore';
  label: string;
  percent: number;
}

/** Names the step that starts now, and gives the means to report on it. */
export type Step = (label: string) => Required<Task>;

export interface ArchiveTask {
  progress: Progress | null;
  run(kind: Progress['kind'], work: (step: Step) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** The one export or restore that a screen may have under way. Leaving the screen asks, and then stops it. */
export function useArchiveTask(): ArchiveTask {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);

  const [run] = useAction(async (kind: Progress['kind'], work: (step: Step) => Promise<void>) => {
    const { signal } = (running.current = new AbortController());
    const step: Step = (label) => {
      let shown = -1;
      const onProgress = (share: number) => {
        const percent = Math.floor(share * 100);
        if (percent !== shown) setProgress({ kind, label, percent: (shown = percent) });
      };
      onProgress(0);
      return { digest: sha256, onProgress, signal };
    };
    await work(step).finally(() => setProgress(null));
  });

  useLeaveGuard(progress !== null, () =>
    confirm({
      title: t('archive.leave.title'),
      action: t('archive.leave.action'),
      dismissLabel: t('archive.leave.stay'),
      danger: true,
    }),
  );
  useEffect(() => () => running.current?.abort(), []);

  return { progress, run, cancel: () => running.current?.abort() };
}
