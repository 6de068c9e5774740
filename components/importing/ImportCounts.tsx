import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { PagedList } from '@/components/ui/PagedList';
import { Row, type RowProps } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Txt } from '@/components/ui/Txt';
import { limits } from '@/constants/limits';
import { clip } from '@/lib/base/text';
import { GROUPS, type Group, type Summary } from '@/lib/importing/summary';
import { outcomeInWords } from '@/lib/importing/wording';
import { openSheet } from '@/stores/promptStore';

interface Props {
  summary: Summary;
  listName: string;
}

const LOOKS = {
  read: { icon: 'document-text', color: 'fgBody' },
  matched: { icon: 'restaurant', color: 'action' },
  manual: { icon: 'location', color: 'highlight' },
  skipped: { icon: 'remove-circle', color: 'fieldEdge' },
} satisfies Record<Group, Partial<RowProps>>;

const Line = () => <Divider flush />;

/** The four counts. Each opens the places behind it. */
export function ImportCounts({ summary, listName }: Props) {
  const { t } = useTranslation();
  const nameOf = (group: Group) =>
    t('importing.group', { group: t(`importing.groups.${group}`), count: summary[group].length });

  const show = (group: Group) =>
    openSheet({
      title: nameOf(group),
      scroll: false,
      render: () => (
        <PagedList
          data={summary[group]}
          tabIndex={0}
          ItemSeparatorComponent={Line}
          ListEmptyComponent={<Txt center>{t('importing.none')}</Txt>}
          renderItem={({ item }) => {
            const { name, address } = item.match.placemark;
            const title = clip(name || address, limits.placeName) || t('importing.unnamed');
            return <Row flush {...LOOKS[item.group]} title={title} caption={outcomeInWords(item, listName)} />;
          }}
        />
      ),
    });

  return (
    <RowGroup>
      {GROUPS.map((group) => (
        <Row
          key={group}
          {...LOOKS[group]}
          title={t(`importing.groups.${group}`)}
          caption={t(`importing.about.${group}`)}
          trailing={<Txt variant="heading">{t('importing.count', { count: summary[group].length })}</Txt>}
          chevron
          onPress={() => show(group)}
        />
      ))}
    </RowGroup>
  );
}
