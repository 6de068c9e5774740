import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/components/places/PlacePicker';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Scroller } from '@/components/ui/Scroller';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import type { Place } from '@/lib/base/types';
import type { Draft } from '@/lib/reviews/draft';
import { dispatchDraft } from '@/stores/draftStore';

interface Props {
  draft: Draft;
}

export function PlaceStep({ draft: { place: chosen, photos, verdict } }: Props) {
  const { t } = useTranslation();
  const choose = (place: Place) => {
    if (place.id !== chosen?.id) dispatchDraft({ type: 'edit', fields: { place } });
    dispatchDraft({ type: 'goTo', step: photos.length > 0 || verdict ? 'details' : 'photos' });
  };
  return (
    <Scroller>
      <Txt variant="title" role="heading" aria-level={2}>
        {t('compose.where')}
      </Txt>
      <PlacePicker onPick={choose} photoAt={photos.find(({ takenAt }) => takenAt)?.takenAt}>
        {chosen && (
          <Section title={t('compose.picker.chosen')}>
            <Card flush glowing="action">
              <PlaceRow
                place={chosen}
                trailing={<Icon name="checkmark-circle" size={26} color="action" />}
                onPress={() => choose(chosen)}
              />
            </Card>
          </Section>
        )}
      </PlacePicker>
    </Scroller>
  );
}
