import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import type { Found } from '@/hooks/useCatalogue';
import { isUnreachable } from '@/lib/base/errors';
import { dotted } from '@/lib/base/text';
import type { LatLng, Place } from '@/lib/base/types';
import { distanceLabel } from '@/lib/places/distance';
import { placeFrom } from '@/lib/places/records';
import { CatalogueCredit } from './CatalogueCredit';
import { OpenBadge } from './OpenBadge';
import { placeIcon } from './placeIcon';

export interface Picking {
  /** Ids that the screen already shows. */
  exclude: ReadonlySet<string>;
  onPick(place: Place): void;
}

interface Props extends Picking {
  found: Found;
  near: LatLng | null;
  whenEmpty: string;
}

const FIRST_ROWS = 6;
const MORE_ROWS = 12;

export function FoundPlaces({ found, near, whenEmpty, exclude, onPick }: Props) {
  const { t } = useTranslation();
  const [most, setMost] = useState(FIRST_ROWS);
  const places = found.places.filter(({ id }) => !exclude.has(id));

  if (found.error) {
    const text = t(isUnreachable(found.error) ? 'places.search.offline' : 'places.search.failed');
    return <Strip inset text={text} action={{ label: t('common.retry'), onPress: found.retry }} />;
  }
  if (places.length === 0) {
    return found.waiting ? (
      <Skeleton count={2} />
    ) : (
      <Txt variant="caption" role="status">
        {whenEmpty}
      </Txt>
    );
  }
  return (
    <>
      <RowGroup>
        {places.slice(0, most).map((place) => (
          <Row
            key={place.id}
            icon={placeIcon(place.category)}
            color={place.closedPermanently ? 'fgQuiet' : 'action'}
            titleColor={place.closedPermanently ? 'fgQuiet' : undefined}
            title={place.name}
            caption={dotted(place.category, distanceLabel(place, near))}
            trailing={<OpenBadge place={place} />}
            onPress={() => onPick(placeFrom(place))}
          >
            {place.address ? (
              <Txt variant="caption" numberOfLines={1}>
                {place.address}
              </Txt>
            ) : null}
          </Row>
        ))}
        {places.length > most && (
          <Button kind="plain" label={t('common.showMore')} onPress={() => setMost(most + MORE_ROWS)} />
        )}
      </RowGroup>
      <CatalogueCredit />
    </>
  );
}
