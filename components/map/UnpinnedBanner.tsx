import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui/Strip';
import type { LatLng } from '@/lib/base/types';
import type { PlaceSummary } from '@/lib/reviews/placeSummaries';
import { openSheet } from '@/stores/promptStore';
import { choosePlace } from './choosePlace';
import { PinForm } from './PinForm';

interface Props {
  summaries: PlaceSummary[];
  onPinned(placeId: string, pin: LatLng): void;
}

/** Offers to pin the places that the map cannot show. */
export function UnpinnedBanner({ summaries, onPinned }: Props) {
  const { t } = useTranslation();
  const unpinned = summaries.filter(({ place }) => place.lat === null);
  const count = unpinned.length;
  if (count === 0) return null;
  const text = t('map.unpinned.count', { count });

  async function pinOne() {
    const place = count === 1 ? unpinned[0].place : await choosePlace(text, unpinned);
    if (!place) return;
    const pin = await openSheet<LatLng>({
      title: t('map.unpinned.title', { name: place.name }),
      scroll: false,
      render: (close) => <PinForm place={place} onSaved={close} />,
    });
    if (pin) onPinned(place.id, pin);
  }

  return (
    <Strip
      icon="location-outline"
      color="action"
      text={text}
      action={{ label: t('map.unpinned.action', { count }), onPress: pinOne }}
    />
  );
}
