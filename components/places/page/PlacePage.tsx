import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { recommend } from '@/components/inbox/recommend';
import { WaitingTips } from '@/components/inbox/WaitingTips';
import { savePlaceToList } from '@/components/lists/pickList';
import { PlaceLists } from '@/components/lists/PlaceLists';
import { FriendVerdicts } from '@/components/people/FriendVerdicts';
import { CatalogueCredit } from '@/components/places/CatalogueCredit';
import type { Addition } from '@/components/places/edit/PlaceEditor';
import { VerdictHistory } from '@/components/places/VerdictHistory';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Strip } from '@/components/ui/Strip';
import { logMeal } from '@/hooks/composing';
import { useAction } from '@/hooks/useAction';
import type { PlaceFront } from '@/lib/places/placeFront';
import { PlaceHours } from './PlaceHours';
import { Shopfront } from './Shopfront';
import { Whereabouts } from './Whereabouts';

export function PlacePage(front: PlaceFront) {
  const { t } = useTranslation();
  const { place, verdict } = front;
  const [addToList] = useAction(() => savePlaceToList(place));
  const [send] = useAction(() => recommend({ places: [place] }));
  const edit = (add?: Addition) => router.push({ pathname: '/place/edit', params: { id: place.id, add } });

  return (
    <Page
      title={t('places.page.title')}
      actions={<IconButton bare icon="create-outline" label={t('places.page.edit')} onPress={edit} />}
      top={
        place.closedPermanently && (
          <Strip icon="lock-closed" color="hazard" text={t('places.state.closedPermanently')} />
        )
      }
      footer={
        <Button
          icon="add"
          label={t(verdict ? 'places.page.logAgain' : 'places.page.logFirst')}
          onPress={() => logMeal(place)}
        />
      }
    >
      <Shopfront {...front} />
      <ButtonRow>
        <Button grow kind="outline" icon="bookmark-outline" label={t('places.page.addToList')} onPress={addToList} />
        <Button grow kind="gold" icon="paper-plane" label={t('places.page.recommend')} onPress={send} />
      </ButtonRow>
      <WaitingTips placeId={place.id} />
      <PlaceLists placeId={place.id} />
      {!place.closedPermanently && <PlaceHours place={place} onAdd={() => edit('hours')} />}
      <VerdictHistory placeId={place.id} />
      <FriendVerdicts placeId={place.id} />
      <Whereabouts place={place} onAdd={() => edit('pin')} />
      {place.source === 'provider' && <CatalogueCredit />}
    </Page>
  );
}
