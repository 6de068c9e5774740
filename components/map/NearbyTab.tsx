import { Scroller } from '@/components/ui/Scroller';
import type { VerdictFilter } from '@/lib/base/types';
import { usePositionStore } from '@/stores/positionStore';
import { NearbyList } from './NearbyList';
import { NoPosition } from './NoPosition';

interface Props {
  filter: VerdictFilter;
}

/** Fills the space under Home's chips, and brings its own scrolling. */
export function NearbyTab({ filter }: Props) {
  const { fix, permission } = usePositionStore();
  if (fix) return <NearbyList fix={fix} filter={filter} />;
  return (
    <Scroller>
      <NoPosition permission={permission} />
    </Scroller>
  );
}
