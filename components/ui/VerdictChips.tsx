import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VERDICTS, type VerdictFilter } from '@/lib/base/types';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { verdictLook } from './verdictLook';

interface Props {
  value: VerdictFilter;
  onChange(filter: VerdictFilter): void;
  /** More chips for the same row. */
  children?: ReactNode;
}

export function VerdictChips({ value, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('common.verdicts.all')} selected={value === 'all'} onPress={() => onChange('all')} />
      {VERDICTS.map((verdict) => (
        <Chip
          key={verdict}
          label={t(`common.verdicts.${verdict}`)}
          icon={verdictLook[verdict][value === verdict ? 'icon' : 'outline']}
          accent={verdictLook[verdict].color}
          selected={value === verdict}
          onPress={() => onChange(verdict)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
