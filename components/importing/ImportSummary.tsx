import { useTranslation } from 'react-i18next';
import { listIcon } from '@/components/lists/listIcons';
import { CatalogueCredit } from '@/components/places/CatalogueCredit';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import type { Proposal } from '@/hooks/useImport';
import { ImportCounts } from './ImportCounts';
import { ImportHeadline } from './ImportHeadline';

interface Props {
  fileName: string;
  proposal: Proposal;
  done: boolean;
  onChooseList(): void;
  onLookUpAgain(): void;
}

export function ImportSummary({ fileName, proposal, done, onChooseList, onLookUpAgain }: Props) {
  const { t } = useTranslation();
  const { summary, list, lookupProblem, reading } = proposal;
  const webLinks = reading.links.filter((link) => link.includes('://')).length;
  return (
    <>
      <ImportHeadline fileName={fileName} summary={summary} listName={list?.name} done={done} />
      {lookupProblem && !done && (
        <Strip
          inset
          text={t(`importing.lookup.${lookupProblem}`)}
          action={{ label: t('common.retry'), onPress: onLookUpAgain }}
        />
      )}
      {reading.tables > 0 && (
        <Strip inset icon="document-outline" text={t('importing.tablesLeftOut', { count: reading.tables })} />
      )}
      {webLinks > 0 && <Strip inset icon="link-outline" text={t('importing.linksLeftOut', { count: webLinks })} />}
      <ImportCounts summary={summary} listName={list?.name ?? ''} />
      {list && !done && (
        <Section title={t('importing.target')}>
          <Card flush>
            <Row
              title={list.name}
              label={t('importing.targetSpoken', { list: list.name })}
              icon={listIcon(list.icon).name}
              color={listIcon(list.icon).color}
              trailing={
                <Txt variant="chip" color="action">
                  {t('importing.changeList')}
                </Txt>
              }
              onPress={onChooseList}
            />
          </Card>
        </Section>
      )}
      {summary.matched.length > 0 && <CatalogueCredit />}
    </>
  );
}
