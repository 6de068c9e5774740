import { useTranslation } from 'react-i18next';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { Verdict } from '@/lib/base/types';
import { Badge } from './Badge';
import { verdictLook } from './verdictLook';

interface Props {
  verdict: Verdict;
  compact?: boolean;
  /** Beside a name, where the longer word gives way to its glyph on a narrow phone. */
  inRow?: boolean;
}

export function VerdictBadge({ verdict, compact, inRow }: Props) {
  const { isNarrow } = useScreenSize();
  const isCompact = compact ?? (inRow && isNarrow && verdict === 'disappointment');
  const { t } = useTranslation();
  const { color, icon } = verdictLook[verdict];
  return <Badge label={t(`common.verdict.${verdict}`)} icon={icon} color={color} compact={isCompact} />;
}
