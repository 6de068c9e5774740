import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { useLive } from '@/hooks/useLive';
import type { LatLng, Place } from '@/lib/base/types';
import { listingInWords } from '@/lib/lists/wording';
import { findOwnPlaces } from '@/lib/places/ownSearch';
import { SUMMARY_TABLES, type PlaceSummary } from '@/lib/reviews/placeSummaries';
import { useFix } from '@/stores/positionStore';
import { CatalogueResults } from './CatalogueResults';
import { askForNewPlace } from './NewPlaceForm';
import { PlaceRow } from './PlaceRow';

interface Props {
  onPick(place: Place): void;
  /** Where a photo of the meal was taken. Places are then sought there, and not around the user. */
  photoAt?: LatLng;
  /** Shown under the field until something is typed. */
  children?: ReactNode;
}

const GROUPS = ['nearby', 'recent', 'matches'] as const;

/** The user's own places, the catalogue's, or a new one. It goes inside a Scroller. */
export function PlacePicker({ onPick, photoAt, children }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const fix = useFix();
  const near = photoAt ?? fix;
  const live = useLive(findOwnPlaces, SUMMARY_TABLES, query, near);
  const shown = new Set(GROUPS.flatMap((group) => live.data?.[group] ?? []).map(({ place }) => place.id));

  const reason = ({ dish, visits, lists }: PlaceSummary) => {
    if (dish) return t('compose.picker.lastDish', { dish });
    return visits > 0 ? t('journal.counts.visit', { count: visits }) : (listingInWords(lists) ?? undefined);
  };
  const addByName = async () => {
    const place = await askForNewPlace(typed.trim(), photoAt);
    if (place) onPick(place);
  };

  return (
    <>
      <SearchField label={t('compose.picker.search')} autoCapitalize="words" value={typed} onChangeText={setTyped} />
      {!query && children}
      <Loaded live={live} skeleton={<Skeleton count={1} />}>
        {(own) =>
          GROUPS.filter((group) => own[group].length > 0).map((group) => (
            <Section key={group} title={t(`compose.picker.${group === 'nearby' && photoAt ? 'nearPhoto' : group}`)}>
              <RowGroup>
                {own[group].map((summary) => (
                  <PlaceRow
                    key={summary.place.id}
                    place={summary.place}
                    verdict={summary.verdict}
                    caption={reason(summary)}
                    onPress={() => onPick(summary.place)}
                  />
                ))}
              </RowGroup>
            </Section>
          ))
        }
      </Loaded>
      <CatalogueResults query={query} near={near} exclude={shown} onPick={onPick} />
      <Button kind="outline" icon="location-outline" label={t('compose.picker.add')} onPress={addByName} />
      {live.data && shown.size === 0 && (
        <Txt center variant="caption">
          {query ? t('compose.picker.noMatches', { query }) : t('compose.picker.firstTime')}
        </Txt>
      )}
    </>
  );
}
