import { useTranslation } from 'react-i18next';
import type { Verdict } from '@/lib/base/types';
import { Badge } from './Badge';
import { verdictLook } from './verdictLook';

interface Props {
  verdict: Verdict;
  compact?: boolean;
}

export function VerdictBadge({ verdict, compact }: Props) {
  const { t } = useTranslation();
  const { color, icon } = verdictLook[verdict];
  return <Badge label={t(`common.verdict.${verdict}`)} icon={icon} color={color} compact={compact} />;
}
