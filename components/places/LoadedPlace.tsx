import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/shell/Missing';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { useLive } from '@/hooks/useLive';
import { PLACE_FRONT_TABLES, readPlaceFront, type PlaceFront } from '@/lib/places/placeFront';

interface Props {
  id: string;
  /** Returns a whole Page. */
  children(front: PlaceFront): ReactNode;
}

export function LoadedPlace({ id, children }: Props) {
  const { t } = useTranslation();
  const live = useLive(readPlaceFront, PLACE_FRONT_TABLES, id);
  return (
    <LoadedPage title={t('places.page.title')} live={live}>
      {(front) =>
        front ? children(front) : <Missing title={t('places.page.missingTitle')} body={t('places.page.missingBody')} />
      }
    </LoadedPage>
  );
}
