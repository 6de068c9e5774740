import { OpenBadge } from '@/components/places/OpenBadge';
import { Divider } from '@/components/ui/Divider';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import type { Place } from '@/lib/base/types';
import { standingInWords } from '@/lib/map/wording';
import type { PlaceSummary } from '@/lib/reviews/placeSummaries';
import { openSheet } from '@/stores/promptStore';
import { pinLook } from './pinLook';

const Line = () => <Divider flush />;

export function choosePlace(title: string, summaries: PlaceSummary[]): Promise<Place | undefined> {
  return openSheet<Place>({
    title,
    scroll: false,
    render: (close) => (
      <PagedList
        data={summaries}
        keyExtractor={({ place }) => place.id}
        ItemSeparatorComponent={Line}
        renderItem={({ item }) => (
          <Row
            flush
            {...pinLook(item)}
            title={item.place.name}
            caption={standingInWords(item)}
            trailing={<OpenBadge place={item.place} />}
            onPress={() => close(item.place)}
          />
        )}
      />
    ),
  });
}
