import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Verdict } from '@/lib/base/types';
import { Badge } from './Badge';
import { verdictLook } from './verdictLook';

interface Props {
  verdict: Verdict;
  compact?: boolean;
  /** Beside a name, where the longer word gives way to its glyph on a narrow phone. */
  inRow?: boolean;
}

const NARROW = 375;

export function VerdictBadge({ verdict, compact, inRow }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const crowded = inRow && verdict === 'disappointment' && width / fontScale < NARROW;
  const { t } = useTranslation();
  const { color, icon } = verdictLook[verdict];
  return <Badge label={t(`common.verdict.${verdict}`)} icon={icon} color={color} compact={compact ?? crowded} />;
}
