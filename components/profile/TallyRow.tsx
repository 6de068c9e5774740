import { placeIcon } from '@/components/places/placeIcon';
import { Row } from '@/components/ui/Row';
import { openPlace } from '@/hooks/openPlace';
import { tallyInWords } from '@/lib/reviews/history';
import type { PlaceTally } from '@/lib/reviews/stats';

interface Props {
  place: PlaceTally;
}

export function TallyRow({ place }: Props) {
  return (
    <Row
      icon={placeIcon(place.category)}
      title={place.name}
      caption={tallyInWords(place)}
      onPress={() => openPlace(place.id)}
    />
  );
}
