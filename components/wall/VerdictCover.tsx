import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { clip } from '@/lib/base/text';
import type { Verdict } from '@/lib/base/types';
import { alpha, radius, tint, useTheme } from '@/theme';

interface Props {
  verdict: Verdict;
  /** With none, the verdict speaks for itself. */
  quote?: string;
}

const MORE_THAN_FITS = 200;

/** Takes the photo's place for a meal that has none: the verdict on a plate. */
export function VerdictCover({ verdict, quote }: Props) {
  const { t } = useTranslation();
  const { color, icon } = verdictLook[verdict];
  const accent = useTheme().colors[color];
  return (
    <View style={[styles.cover, { backgroundColor: alpha(accent, 0.08) }]}>
      <View style={[styles.plate, { borderColor: alpha(accent, 0.2), backgroundColor: alpha(accent, 0.04) }]}>
        <View style={[styles.well, tint(accent)]}>
          <Icon name={icon} size={34} color={color} />
        </View>
      </View>
      <Txt variant={quote ? 'row' : 'heading'} color={quote ? 'fgStrong' : color} numberOfLines={3}>
        {quote
          ? t('journal.quote', { quote: clip(quote, MORE_THAN_FITS).replace(/\s+/g, ' ') })
          : t(`journal.motto.${verdict}`)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 100, justifyContent: 'center', padding: 14, paddingRight: 124, overflow: 'hidden' },
  plate: { position: 'absolute', top: -14, right: -12, padding: 23, borderRadius: radius.round, borderWidth: 1 },
  well: { width: 80, height: 80, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
