import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/camera';
import { radius, themedStyles } from '@/theme';

interface Props {
  zoom: number;
  onZoom(levels: number): void;
}

export const ZoomButtons = memo(function ZoomButtons({ zoom, onZoom }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <IconButton
        bare
        icon="add"
        color="fgStrong"
        label={t('map.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      <Divider />
      <IconButton
        bare
        icon="remove"
        color="fgStrong"
        label={t('map.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
});

const useStyles = themedStyles((c) => ({
  pair: { borderRadius: radius.round, borderWidth: 1, borderColor: c.hairline, backgroundColor: c.panel },
}));
