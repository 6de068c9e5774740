import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useLive } from '@/hooks/useLive';
import { readPlaceSummaries } from '@/lib/reviews/placeSummaries';
import { listIcon } from './listIcons';
import { openList } from './openList';
import { Remarks } from './Remarks';

interface Props {
  placeId: string;
}

export function PlaceLists({ placeId }: Props) {
  const { t } = useTranslation();
  const lists = useLive(readPlaceSummaries, ['lists', 'listEntries'], { ids: [placeId] }).data?.at(0)?.lists;
  if (!lists?.length) return null;
  return (
    <Section title={t('lists.inYourLists')}>
      <RowGroup>
        {lists.map(({ id, name, icon, tips, note }) => (
          <Row
            key={id}
            icon={listIcon(icon).name}
            color={listIcon(icon).color}
            title={name}
            onPress={() => openList(id)}
          >
            <Remarks tips={tips} note={note} />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
