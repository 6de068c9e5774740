import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemWith, type Rule } from '@/lib/account/rules';

export interface RuledField {
  /** What the typed text means. */
  value: string;
  /** Whether it may be sent. From the first call on, its problem shows beside the field. */
  check(): boolean;
  props: { value: string; onChangeText(typed: string): void; error: string | null };
}

export function useRuledField(rule: Rule, initial = ''): RuledField {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const [checked, setChecked] = useState(false);
  const problem = problemWith(rule, typed);
  return {
    value: rule.read(typed),
    check() {
      setChecked(problem !== null);
      return problem === null;
    },
    props: { value: typed, onChangeText: setTyped, error: checked && problem ? t(problem) : null },
  };
}

/** Checks every field, so that all their problems show at once. */
export const allValid = (...fields: Pick<RuledField, 'check'>[]): boolean =>
  fields.map((field) => field.check()).every(Boolean);
