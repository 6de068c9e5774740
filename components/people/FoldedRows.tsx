import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';

interface Props<T> {
  items: readonly T[];
  atFirst: number;
  children(item: T): ReactElement;
}

const MORE_AT_ONCE = 20;

/** A card of rows that starts short, with "Show more". */
export function FoldedRows<T>({ items, atFirst, children }: Props<T>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  if (items.length === 0) return null;
  return (
    <RowGroup>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button kind="plain" label={t('common.showMore')} onPress={() => setShown(shown + MORE_AT_ONCE)} />
      )}
    </RowGroup>
  );
}
