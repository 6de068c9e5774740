import { useTranslation } from 'react-i18next';
import { fonts, radius, sizes, useTheme } from '@/theme';
import type { CalendarProps } from './Calendar';

export function Calendar({ value, latest, onChange }: CalendarProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  return (
    <input
      type="date"
      aria-label={t('compose.visited')}
      value={value}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={{
        height: sizes.control,
        padding: '0 14px',
        borderRadius: radius.field,
        border: `1px solid ${colors.fieldEdge}`,
        background: colors.panel,
        color: colors.fgStrong,
        colorScheme: dark ? 'dark' : 'light',
        font: `15px ${fonts.regular}`,
      }}
    />
  );
}
