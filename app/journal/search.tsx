import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { SearchField } from '@/components/ui/SearchField';
import { Toolbar } from '@/components/ui/Toolbar';
import { VerdictChips } from '@/components/ui/VerdictChips';
import { MealList } from '@/components/wall/MealList';
import type { VerdictFilter } from '@/lib/base/types';

export default function SearchRoute() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [verdict, setVerdict] = useState<VerdictFilter>('all');
  const text = useDeferredValue(typed.trim());
  return (
    <Page title={t('journal.search.title')} scroll={false}>
      <Toolbar>
        <SearchField autoFocus label={t('journal.search.field')} value={typed} onChangeText={setTyped} />
        <VerdictChips value={verdict} onChange={setVerdict} />
      </Toolbar>
      {text ? (
        <MealList
          query={{ text, verdict }}
          empty={
            <Notice
              icon="search"
              title={t('journal.search.noneTitle')}
              body={t('journal.search.noneBody', { query: text })}
            />
          }
        />
      ) : (
        <Scroller>
          <Notice icon="search" title={t('journal.search.promptTitle')} body={t('journal.search.promptBody')} />
        </Scroller>
      )}
    </Page>
  );
}
