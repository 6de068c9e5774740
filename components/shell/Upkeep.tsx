import { useAccountUpkeep } from '@/hooks/useAccountUpkeep';
import { useInboxUpkeep } from '@/hooks/useInboxUpkeep';
import { useClockUpkeep } from '@/hooks/useNow';
import { usePeopleUpkeep } from '@/hooks/usePeopleUpkeep';
import { usePictureUpkeep } from '@/hooks/usePictureUpkeep';
import { usePlaceUpkeep } from '@/hooks/usePlaceUpkeep';
import { usePositionUpkeep } from '@/hooks/usePositionUpkeep';
import { useSyncUpkeep } from '@/hooks/useSyncUpkeep';

/** Everything that runs for as long as the app does. It stands apart, so that none of it redraws a screen. */
export function Upkeep() {
  useClockUpkeep();
  usePositionUpkeep();
  usePictureUpkeep();
  useAccountUpkeep();
  useSyncUpkeep();
  usePeopleUpkeep();
  useInboxUpkeep();
  usePlaceUpkeep();
  return null;
}
