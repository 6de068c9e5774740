import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Toolbar } from '@/components/ui/Toolbar';
import { VerdictChips } from '@/components/ui/VerdictChips';
import { MealList } from '@/components/wall/MealList';
import type { VerdictFilter } from '@/lib/base/types';

function NoResults({ query }: { query?: string }) {
  const { t } = useTranslation();
  const state = query ? 'none' : 'prompt';
  return (
    <Notice
      icon="search"
      title={t(`journal.search.${state}Title`)}
      body={t(`journal.search.${state}Body`, { query })}
    />
  );
}

export default function SearchRoute() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [verdict, setVerdict] = useState<VerdictFilter>('all');
  const text = typed.trim();
  return (
    <Page title={t('journal.search.title')} scroll={false}>
      <Toolbar>
        <SearchField autoFocus label={t('journal.search.field')} value={typed} onChangeText={setTyped} />
        <VerdictChips value={verdict} onChange={setVerdict} />
      </Toolbar>
      <MealList query={text ? { text, verdict } : null} empty={(answered) => <NoResults query={answered?.text} />} />
    </Page>
  );
}
