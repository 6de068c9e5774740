import { recommend } from '@/components/inbox/recommend';
import { logMeal } from '@/hooks/composing';
import type { Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import type { ListedPlace } from '@/lib/lists/contents';
import { moveToList, removeFromList, undoRemoval } from '@/lib/lists/entries';
import { t } from '@/locales';
import { openSheet, showMenu, snack } from '@/stores/promptStore';
import { EntryNoteForm } from './EntryNoteForm';
import { pickList } from './pickList';

const idsOf = (places: Place[]) => places.map(({ id }) => id);

export async function removePlaces(listId: string, places: Place[]): Promise<void> {
  const { db } = services();
  await db.write((tx) => removeFromList(tx, listId, idsOf(places)));
  snack(t('lists.removed', { count: places.length, name: places[0].name }), () =>
    db.write((tx) => undoRemoval(tx, listId, idsOf(places))),
  );
}

/** Resolves to false if no list was chosen. */
export async function movePlaces(listId: string, places: Place[]): Promise<boolean> {
  const target = await pickList({
    title: t('lists.moveTo'),
    exceptListId: listId,
    placeId: places.length === 1 ? places[0].id : undefined,
  });
  if (!target) return false;
  await services().db.write((tx) => moveToList(tx, listId, target.id, idsOf(places)));
  snack(t('lists.moved', { count: places.length, list: target.name }));
  return true;
}

export function showEntryMenu(listId: string, { place, note }: ListedPlace, select: () => void): Promise<void> {
  const editNote = () =>
    openSheet({
      title: place.name,
      render: (close) => <EntryNoteForm listId={listId} placeId={place.id} saved={note} onDone={close} />,
    });
  return showMenu(place.name, [
    { label: t('lists.moveTo'), icon: 'arrow-redo', run: () => movePlaces(listId, [place]) },
    {
      label: t('journal.review.recommend'),
      icon: 'paper-plane',
      color: 'highlight',
      run: () => recommend({ places: [place] }),
    },
    { label: t('lists.logHere'), icon: 'restaurant', run: () => logMeal(place) },
    { label: t(note ? 'lists.editNote' : 'lists.addNote'), icon: 'create', run: editNote },
    { label: t('lists.select'), icon: 'checkmark-done', run: select },
    { label: t('lists.removeFromList'), icon: 'trash', kind: 'danger', run: () => removePlaces(listId, [place]) },
  ]);
}
