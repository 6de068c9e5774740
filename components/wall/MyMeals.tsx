import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { verdictLook } from '@/components/ui/verdictLook';
import { logMeal } from '@/hooks/composing';
import { syncNow } from '@/hooks/syncNow';
import type { VerdictFilter } from '@/lib/base/types';
import { useAccountStore } from '@/stores/accountStore';
import { DraftShelf } from './DraftShelf';
import { MealList } from './MealList';

interface Props {
  filter: VerdictFilter;
  hasMeals: boolean;
  onShowAll(): void;
}

export function MyMeals({ filter, hasMeals, onShowAll }: Props) {
  const { t } = useTranslation();
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  const lacking = hasMeals ? filter : 'all';
  const words = { title: t(`journal.empty.${lacking}.title`), body: t(`journal.empty.${lacking}.body`) };
  const empty =
    lacking === 'all' ? (
      <Notice icon="restaurant" {...words}>
        <Button icon="add" label={t('journal.empty.first')} onPress={logMeal} />
      </Notice>
    ) : (
      <Notice {...verdictLook[lacking]} {...words}>
        <Button kind="outline" label={t('journal.empty.showAll')} onPress={onShowAll} />
      </Notice>
    );
  return (
    <MealList
      query={{ verdict: filter }}
      header={filter === 'all' ? <DraftShelf /> : undefined}
      empty={() => empty}
      onRefresh={signedIn ? syncNow : undefined}
    />
  );
}
