import { Row, type RowProps } from '@/components/ui/Row';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { openPlace } from '@/hooks/openPlace';
import { useNow } from '@/hooks/useNow';
import { useScreenSize } from '@/hooks/useScreenSize';
import { dotted } from '@/lib/base/text';
import type { PlaceFacts, Verdict } from '@/lib/base/types';
import { distanceLabel } from '@/lib/places/distance';
import { openState } from '@/lib/places/openState';
import { useFix } from '@/stores/positionStore';
import { OpenBadge } from './OpenBadge';
import { placeIcon } from './placeIcon';

interface Props extends Omit<RowProps, 'title'> {
  place: PlaceFacts;
  verdict?: Verdict | null;
  /** Words the open state in full, in place of the badge. */
  detailed?: boolean;
}

/** A place with its distance and open state. `caption` stands in for its category. A press opens its page. */
export function PlaceRow({ place, verdict, detailed, caption = place.category ?? place.address, ...row }: Props) {
  const { open, label } = openState(place, useNow());
  const { isNarrow } = useScreenSize();
  const isOpenStateInCaption = Boolean(isNarrow || detailed || verdict || row.trailing || place.closedPermanently);
  const hasTrailingControl = Boolean(row.action) || row.checked !== undefined;
  const badge = verdict ? (
    <VerdictBadge verdict={verdict} compact={isNarrow || (hasTrailingControl && verdict === 'disappointment')} />
  ) : (
    !isOpenStateInCaption && <OpenBadge place={place} />
  );
  return (
    <Row
      title={place.name}
      caption={dotted(distanceLabel(place, useFix()), isOpenStateInCaption && open !== null && label, caption)}
      icon={placeIcon(place.category)}
      trailing={badge}
      onPress={() => openPlace(place.id)}
      {...row}
      color={place.closedPermanently ? 'fgQuiet' : row.color}
      titleColor={place.closedPermanently ? 'fgQuiet' : undefined}
    />
  );
}
