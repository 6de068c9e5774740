import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { settings } from '@/constants/settings';
import { unproject, type Camera } from '@/lib/map/camera';
import { roundSpan, spanLabel } from '@/lib/map/scale';
import { alpha, themedStyles } from '@/theme';

interface Props {
  camera: Camera;
}

const LONGEST_BAR = 84;

/** The scale bar, and the credit for the tiles. */
export function MapLegend({ camera }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const span = roundSpan(unproject(camera).lat, camera.zoom, LONGEST_BAR);
  const distance = spanLabel(span);
  return (
    <View style={styles.legend}>
      <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
        <Txt variant="chip" maxFontSizeMultiplier={1.2} style={styles.small}>
          {distance}
        </Txt>
        <View style={[styles.bar, { width: Math.round(span.length) }]} />
      </View>
      {settings.mapTileUrl && settings.mapAttribution && (
        <Txt maxFontSizeMultiplier={1.2} style={styles.small}>
          {settings.mapAttribution}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  legend: { flex: 1, alignItems: 'flex-start', gap: 5, pointerEvents: 'none' },
  scale: { alignItems: 'flex-start' },
  small: {
    fontSize: 11,
    lineHeight: 15,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: alpha(c.canvas, 0.92),
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: c.fgQuiet },
}));
