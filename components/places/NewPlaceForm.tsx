import { useState } from 'react';
import { PinPicker } from '@/components/map/PinPicker';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetBody } from '@/components/ui/SheetBody';
import { Txt } from '@/components/ui/Txt';
import { limits } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import { tidy } from '@/lib/base/text';
import type { LatLng, Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { findTwins } from '@/lib/places/ownSearch';
import { ownPlace } from '@/lib/places/records';
import { t } from '@/locales';
import { useFix } from '@/stores/positionStore';
import { confirm, openSheet } from '@/stores/promptStore';
import { PlaceRow } from './PlaceRow';

interface Props {
  typedName: string;
  startAt?: LatLng;
  onDone(place: Place): void;
}

const chooseAmong = (twins: Place[], fresh: Place) =>
  openSheet<Place>({
    title: t('compose.placeForm.twinTitle'),
    render: (choose) => (
      <>
        <Txt center>{t('compose.placeForm.twinBody')}</Txt>
        <RowGroup>
          {twins.map((twin) => (
            <PlaceRow detailed key={twin.id} place={twin} onPress={() => choose(twin)} />
          ))}
        </RowGroup>
        <Button kind="outline" label={t('compose.placeForm.twinNone')} onPress={() => choose(fresh)} />
      </>
    ),
  });

const confirmNoPin = () =>
  confirm({
    title: t('compose.placeForm.noPinTitle'),
    body: t('compose.placeForm.noPinBody'),
    action: t('compose.placeForm.noPinAction'),
    dismissLabel: t('compose.placeForm.noPinStay'),
  });

function NewPlaceForm({ typedName, startAt, onDone }: Props) {
  const [name, setName] = useState(typedName);
  const [address, setAddress] = useState('');
  const [placed, setPlaced] = useState<LatLng | null | undefined>(startAt);
  const [tried, setTried] = useState(false);
  const fix = useFix();
  const pin = placed === undefined ? fix : placed;
  useUnsavedSheet(name !== typedName || address !== '');

  const [submit] = useAction(async () => {
    setTried(true);
    if (!tidy(name)) return;
    const fresh = ownPlace(services().newId(), { name, address, pin });
    const twins = await findTwins(services().db, fresh);
    const place = twins.length > 0 ? await chooseAmong(twins, fresh) : fresh;
    if (place && (place !== fresh || pin || (await confirmNoPin()))) onDone(place);
  });

  return (
    <SheetBody footer={<Button label={t('compose.placeForm.use')} onPress={submit} />}>
      <Field
        label={t('compose.placeForm.name')}
        autoFocus={!typedName}
        autoCapitalize="words"
        most={limits.placeName}
        error={tried && !tidy(name) ? t('errors.placeNameMissing') : null}
        value={name}
        onChangeText={setName}
      />
      <Field
        label={t('compose.placeForm.address')}
        autoCapitalize="words"
        most={limits.address}
        value={address}
        onChangeText={setAddress}
      />
      <PinPicker pin={pin} onChange={setPlaced} />
    </SheetBody>
  );
}

/** Resolves to a place not yet saved, or to the existing one that the user recognised. */
export const askForNewPlace = (typedName: string, startAt?: LatLng): Promise<Place | undefined> =>
  openSheet<Place>({
    title: t('compose.placeForm.title'),
    scroll: false,
    render: (close) => <NewPlaceForm typedName={typedName} startAt={startAt} onDone={close} />,
  });
