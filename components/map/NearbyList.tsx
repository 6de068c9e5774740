import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { useFriendPlacesNear } from '@/hooks/useFriendPlacesNear';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import type { LatLng, VerdictFilter } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { NEARBY_KILOMETRES as kilometres, nearbyPlaces, neighbourhoodOf, type NearbyPlace } from '@/lib/map/nearby';
import { refreshFriendPlacesNear } from '@/lib/people/verdicts';
import { isOpenNow } from '@/lib/places/openState';
import { readPlaceSummaries, SUMMARY_TABLES } from '@/lib/reviews/placeSummaries';
import { useAccountStore } from '@/stores/accountStore';
import { space } from '@/theme';
import { NearbyRow } from './NearbyRow';
import { NothingNearby } from './NothingNearby';

interface Props {
  fix: LatLng;
  filter: VerdictFilter;
}

const keyOf = ({ summary }: NearbyPlace) => summary.place.id;
const renderRow = ({ item }: { item: NearbyPlace }) => <NearbyRow {...item} />;

export function NearbyList({ fix, filter }: Props) {
  const { t } = useTranslation();
  const signedIn = useAccountStore(({ status }) => status === 'signedIn');
  const now = useNow();
  const [openOnly, setOpenOnly] = useState(false);
  const own = useLive(readPlaceSummaries, SUMMARY_TABLES, neighbourhoodOf(fix));
  const finds = useFriendPlacesNear(fix);
  const nearby = useMemo(() => nearbyPlaces(fix, own.data ?? [], finds), [fix, own.data, finds]);
  const matching = nearby.filter(({ verdict }) => filter === 'all' || verdict === filter);
  const shown = openOnly ? matching.filter(({ summary }) => isOpenNow(summary.place, now)) : matching;

  const header = (
    <View style={styles.header}>
      <Txt variant="label" role="heading" aria-level={2} style={styles.count}>
        {t('map.nearby.count', { count: shown.length, kilometres })}
      </Txt>
      <Chip
        label={t('places.state.open')}
        icon="time-outline"
        selected={openOnly}
        onPress={() => setOpenOnly(!openOnly)}
      />
    </View>
  );

  const filteredOut =
    filter !== 'all' && matching.length === 0 ? (
      <Notice
        {...verdictLook[filter]}
        title={t(`map.nearby.filtered.${filter}`)}
        body={t('map.nearby.filtered.body', { count: nearby.length })}
      />
    ) : (
      <Notice icon="moon" title={t('map.nearby.filtered.closed')} body={t('map.unknownHours')}>
        <Button kind="outline" label={t('map.nearby.filtered.showClosed')} onPress={() => setOpenOnly(false)} />
      </Notice>
    );

  return (
    <Loaded padded live={own}>
      {() =>
        nearby.length === 0 ? (
          <NothingNearby fix={fix} />
        ) : (
          <PagedList
            data={shown}
            keyExtractor={keyOf}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListEmptyComponent={filteredOut}
            onRefresh={signedIn ? () => refreshFriendPlacesNear(services(), fix) : undefined}
            contentContainerStyle={styles.list}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingBottom: space.tight },
  count: { flex: 1 },
});
