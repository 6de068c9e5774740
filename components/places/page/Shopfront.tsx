import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { placeIcon } from '@/components/places/placeIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { verdictLook } from '@/components/ui/verdictLook';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/base/text';
import { distanceLabel } from '@/lib/places/distance';
import { openState } from '@/lib/places/openState';
import type { PlaceFront } from '@/lib/places/placeFront';
import { useFix } from '@/stores/positionStore';
import { space } from '@/theme';
import { Awning, AWNING_HEIGHT } from './Awning';

const CLOSING_SOON_MINUTES = 45;
const LONG_NAME = 36;

/** The top of the Place page. The awning wears the latest verdict, and the window shows what the user ate here. */
export function Shopfront({ place, verdict, covers }: PlaceFront) {
  const { t } = useTranslation();
  const facts = dotted(place.category, distanceLabel(place, useFix()));
  const { open, label, next } = openState(place, useNow());
  const [latest, ...earlier] = covers;
  const trading = !place.closedPermanently;
  const accent = verdict ? verdictLook[verdict].color : 'action';
  const color = trading ? accent : 'fieldEdge';
  const closing = next ? t('places.state.closes', next) : t('places.state.neverCloses');
  const closingSoon = open && next && next.minutes <= CLOSING_SOON_MINUTES;

  return (
    <Card flush>
      {latest ? (
        <View style={styles.window}>
          <PhotoImage photo={latest} size="small" style={styles.widePane} />
          {earlier.length > 0 && (
            <View style={styles.panes}>
              {earlier.map((cover, index) => (
                <PhotoImage key={index} photo={cover} size="small" style={styles.pane} />
              ))}
            </View>
          )}
        </View>
      ) : (
        <View style={styles.emblem}>
          <IconDisc name={placeIcon(place.category)} color={color} size={56} />
        </View>
      )}
      <Awning color={color} />
      <View style={styles.sign}>
        <Txt
          center
          selectable
          variant={place.name.length > LONG_NAME ? 'subtitle' : 'title'}
          role="heading"
          aria-level={2}
        >
          {place.name}
        </Txt>
        {facts ? <Txt center>{facts}</Txt> : null}
        {place.address ? (
          <Txt center selectable variant="caption">
            {place.address}
          </Txt>
        ) : null}
        <View style={styles.marks}>
          {verdict && <VerdictBadge verdict={verdict} />}
          {trading && open !== null && (
            <View style={styles.state}>
              <Badge
                label={t(open ? 'places.state.open' : 'places.state.closed')}
                color={open ? 'action' : 'fgQuiet'}
              />
              <Txt variant="chip" color={closingSoon ? 'highlight' : 'fgBody'} style={styles.nextChange}>
                {open ? closing : label}
              </Txt>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: { height: 210, flexDirection: 'row', gap: 2, paddingTop: AWNING_HEIGHT / 3 },
  widePane: { flex: 2 },
  panes: { flex: 1, gap: 2 },
  pane: { flex: 1 },
  emblem: { alignItems: 'center', paddingTop: AWNING_HEIGHT + space.gutter },
  sign: { gap: space.tight, padding: space.gutter, paddingTop: space.wide },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.gap, paddingTop: 6 },
  state: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  nextChange: { flexShrink: 1 },
});
