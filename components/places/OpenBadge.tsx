import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Txt } from '@/components/ui/Txt';
import { useNow } from '@/hooks/useNow';
import { openState, type Timetabled } from '@/lib/places/openState';

interface Props {
  place: Timetabled;
}

export function OpenBadge({ place }: Props) {
  const { t } = useTranslation();
  const { open, label } = openState(place, useNow());
  if (open === null) return null;
  if (open) return <Badge label={t('places.state.open')} />;
  return (
    <Txt variant="caption" maxFontSizeMultiplier={1.3} style={styles.closed}>
      {label}
    </Txt>
  );
}

const styles = StyleSheet.create({
  // It wraps, and leaves the row's width to the name.
  closed: { maxWidth: 104, textAlign: 'right' },
});
