import { openPlace } from '@/hooks/openPlace';
import { services } from '@/lib/boot/services';
import { dismissRecommendations } from '@/lib/inbox/marks';
import type { PlaceCard } from '@/lib/inbox/sections';
import { rememberPlaces } from '@/lib/places/records';
import { t } from '@/locales';
import { snack } from '@/stores/promptStore';

export async function openCard({ place, known }: PlaceCard): Promise<void> {
  if (!known) await services().db.write((tx) => rememberPlaces(tx, [place]));
  openPlace(place.id);
}

export async function dismissCard({ place, recommendations }: PlaceCard): Promise<void> {
  snack(t('inbox.dismissed', { name: place.name }), await dismissRecommendations(services(), recommendations));
}
