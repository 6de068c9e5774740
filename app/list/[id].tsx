import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListDetail } from '@/components/lists/ListDetail';
import { Missing } from '@/components/shell/Missing';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { useLive } from '@/hooks/useLive';
import { readListContents } from '@/lib/lists/contents';

export default function ListRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const live = useLive(readListContents, ['lists', 'listEntries', 'places', 'reviews'], id);
  return (
    <LoadedPage title={t('lists.title')} live={live}>
      {(contents) =>
        contents ? (
          <ListDetail contents={contents} />
        ) : (
          <Missing title={t('lists.gone.title')} body={t('lists.gone.body')} />
        )
      }
    </LoadedPage>
  );
}
