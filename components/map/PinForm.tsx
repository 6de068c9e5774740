import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SheetBody } from '@/components/ui/SheetBody';
import { useAction } from '@/hooks/useAction';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import type { LatLng, Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { editPlace } from '@/lib/places/editing';
import { PinPicker } from './PinPicker';

interface Props {
  place: Place;
  onSaved(pin: LatLng): void;
}

/** Gives a pin to a place that has none. The user may be far from it by now, so it does not start at the fix. */
export function PinForm({ place, onSaved }: Props) {
  const { t } = useTranslation();
  const [pin, setPin] = useState<LatLng | null>(null);
  const [tried, setTried] = useState(false);
  useUnsavedSheet(pin !== null);

  const [save, saving] = useAction(async () => {
    if (!pin) return setTried(true);
    await editPlace(services(), place, { pin });
    onSaved(pin);
  });

  const footer = (
    <>
      <FieldError message={tried && !pin ? t('map.unpinned.missing') : null} />
      <Button label={t('map.unpinned.save')} busy={saving} onPress={save} />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <PinPicker pin={pin} onChange={setPin} />
    </SheetBody>
  );
}
