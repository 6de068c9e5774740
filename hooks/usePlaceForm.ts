import { useState } from 'react';
import type { Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { uncorrected } from '@/lib/places/corrections';
import { editPlace, editsRestoring } from '@/lib/places/editing';
import { nextSlot } from '@/lib/places/hoursForm';
import { changedFields, editsBetween, formOf, isFaulty, type PlaceForm } from '@/lib/places/placeForm';
import { t } from '@/locales';
import { confirm, confirmDiscard, snack } from '@/stores/promptStore';
import { goBack } from './goBack';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

const confirmUnpinning = () =>
  confirm({
    title: t('places.edit.unpinTitle'),
    body: t('places.edit.unpinBody'),
    action: t('places.edit.unpin'),
    danger: true,
  });

export function usePlaceForm(place: Place, withBlankHours: boolean) {
  const [opened] = useState(() => ({
    ...formOf(place),
    ...(withBlankHours && !place.hours && { slots: [nextSlot([])] }),
  }));
  const [form, setForm] = useState<PlaceForm>(opened);
  const [checked, setChecked] = useState(false);
  const unsaved = changedFields(opened, form).length > 0;
  const faulty = isFaulty(form);
  const release = useLeaveGuard(unsaved);

  function leave() {
    release();
    goBack();
  }

  const [save, saving] = useAction(async () => {
    setChecked(true);
    if (faulty || (opened.pin && !form.pin && !(await confirmUnpinning()))) return;
    if (unsaved) await editPlace(services(), place, editsBetween(opened, form));
    leave();
  });

  const [removeCorrections] = useAction(async () => {
    if (unsaved && !(await confirmDiscard())) return;
    await editPlace(services(), place, editsRestoring(uncorrected(place)));
    snack(t('places.edit.restored'), () => editPlace(services(), place, editsRestoring(place)));
    leave();
  });

  const change = (fields: Partial<PlaceForm>) => setForm((current) => ({ ...current, ...fields }));
  return { form, change, checked, faulty, save, saving, removeCorrections };
}
