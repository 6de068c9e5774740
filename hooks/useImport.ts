import { useCallback, useEffect, useRef, useState } from 'react';
import { Cancelled } from '@/lib/base/errors';
import type { Job } from '@/lib/base/pacing';
import type { List } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import type { PickedDocument } from '@/lib/device/documents';
import { discardPickedCopies } from '@/lib/device/pickedCopies';
import { matchPlacemarks, type Matching } from '@/lib/importing/matching';
import { readPlacesFile } from '@/lib/importing/readFile';
import { whyNothingToImport, type Reading } from '@/lib/importing/reading';
import { saveImport } from '@/lib/importing/save';
import { readListedIds, summarise, type Summary } from '@/lib/importing/summary';
import { readLists } from '@/lib/lists/lists';
import { useAction } from './useAction';

export interface Proposal extends Matching {
  reading: Reading;
  /** Null until one is made, for a user who has deleted every list. */
  list: List | null;
  summary: Summary;
}

export type ImportStage = 'reading' | 'matching' | 'saving';

export type ImportState =
  | { stage: ImportStage; share: number }
  | { stage: 'ready' | 'done'; proposal: Proposal }
  | { stage: 'refused'; error: unknown };

async function propose(reading: Reading, matching: Matching, listId: string | undefined): Promise<ImportState> {
  const { db } = services();
  const lists = await readLists(db);
  const list = lists.find(({ id }) => id === listId) ?? lists.at(0) ?? null;
  const summary = summarise(matching.matches, list ? await readListedIds(db, list.id) : new Set());
  return { stage: 'ready', proposal: { ...matching, reading, list, summary } };
}

/** Takes one file from reading to saving. Leaving the screen cancels whatever is under way. */
export function useImport(file: PickedDocument, listId: string | undefined) {
  const [state, setState] = useState<ImportState>({ stage: 'reading', share: 0 });
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);

  const begin = useCallback((stage: ImportStage): Job => {
    running.current = new AbortController();
    return { signal: running.current.signal, onProgress: (share) => setState({ stage, share }) };
  }, []);

  const match = useCallback(
    async (reading: Reading, targetId: string | undefined) => {
      setState({ stage: 'matching', share: 0 });
      setState(
        await propose(reading, await matchPlacemarks(services(), reading.placemarks, begin('matching')), targetId),
      );
    },
    [begin],
  );

  const refuse = useCallback((error: unknown) => {
    if (!(error instanceof Cancelled)) setState({ stage: 'refused', error });
  }, []);

  useEffect(() => {
    readPlacesFile(file, begin('reading'))
      .finally(discardPickedCopies)
      .then((reading) => {
        const nothing = whyNothingToImport(reading);
        return nothing ? refuse(nothing) : match(reading, listId);
      })
      .catch(refuse);
    return cancel;
  }, [file, listId, begin, match, refuse, cancel]);

  const [save] = useAction(async (proposal: Proposal, list: List) => {
    setState({ stage: 'saving', share: 0 });
    try {
      await saveImport(services(), list.id, proposal.matches, begin('saving'));
      setState({ stage: 'done', proposal });
    } catch (error) {
      setState({ stage: 'ready', proposal });
      throw error;
    }
  });

  const [changeList] = useAction(async (proposal: Proposal, list: List) =>
    setState(await propose(proposal.reading, proposal, list.id)),
  );

  const lookUpAgain = ({ reading, list }: Proposal) => match(reading, list?.id).catch(refuse);

  return { state, save, cancel, changeList, lookUpAgain };
}
