import { router } from 'expo-router';
import { PlacePicker } from '@/components/places/PlacePicker';
import { goBack } from '@/hooks/goBack';
import { startImport } from '@/hooks/startImport';
import type { List, Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { LIST_ORDERS, type ListContents, type ListOrder } from '@/lib/lists/contents';
import { deleteList } from '@/lib/lists/lists';
import { t } from '@/locales';
import { askForLocation } from '@/stores/positionStore';
import { setPreferences } from '@/stores/preferencesStore';
import { confirm, openSheet, showMenu } from '@/stores/promptStore';
import { editList } from './ListForm';
import { savePlaceToList } from './pickList';

const ORDER_ICONS = { distance: 'navigate', name: 'text', added: 'time' } as const;

export async function addPlaceTo(list: List): Promise<void> {
  const place = await openSheet<Place>({
    title: t('lists.addTo', { list: list.name }),
    render: (close) => <PlacePicker onPick={close} />,
  });
  if (place) await savePlaceToList(place, list);
}

export const chooseOrder = (current: ListOrder): Promise<void> =>
  showMenu(
    t('lists.sort'),
    LIST_ORDERS.map((listOrder) => ({
      label: t(`lists.orders.${listOrder}`),
      icon: ORDER_ICONS[listOrder],
      checked: listOrder === current,
      run: async () => (listOrder !== 'distance' || (await askForLocation())) && setPreferences({ listOrder }),
    })),
  );

async function confirmDelete({ id, name }: List): Promise<void> {
  const question = { title: t('lists.deleteTitle', { name }), body: t('lists.deleteBody') };
  if (!(await confirm({ ...question, action: t('common.delete'), danger: true }))) return;
  goBack();
  await services().db.write((tx) => deleteList(tx, id));
}

export const showListMenu = ({ list, places }: ListContents, startSelecting: () => void): Promise<void> =>
  showMenu(list.name, [
    places.length > 0 && {
      label: t('lists.showOnMap'),
      icon: 'map',
      run: () => router.push({ pathname: '/map', params: { list: list.id } }),
    },
    places.length > 0 && { label: t('lists.select'), icon: 'checkmark-done', run: startSelecting },
    { label: t('lists.form.editTitle'), icon: 'create', run: () => editList(list) },
    { label: t('lists.import'), icon: 'download', run: () => startImport(list.id) },
    { label: t('lists.delete'), icon: 'trash', kind: 'danger', run: () => confirmDelete(list) },
  ]);
