import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import { limits } from '@/constants/limits';
import { addFromCamera, addFromLibrary, addInterrupted, finishArrivals, stopAdding } from '@/hooks/addingPhotos';
import { useLive } from '@/hooks/useLive';
import { readArrived } from '@/lib/photos/pictures';
import type { DraftPhoto } from '@/lib/reviews/draft';
import { useDraftStore } from '@/stores/draftStore';
import { space, themedStyles } from '@/theme';
import { PhotoGrid } from './PhotoGrid';

const NONE: DraftPhoto[] = [];

const pictureIdsOf = (photos: DraftPhoto[]) => photos.map(({ pictureId }) => pictureId);

export function PhotosStep() {
  const { t } = useTranslation();
  const styles = useStyles();
  const photos = useDraftStore(({ draft }) => draft?.photos ?? NONE);
  const coverId = useDraftStore(({ draft }) => draft?.coverPhotoId ?? null);
  const { data: arrived } = useLive(readArrived, ['pictures'], pictureIdsOf(photos).sort());
  const waiting = photos.filter(({ pictureId }) => arrived && !arrived.has(pictureId));
  const counted = { count: photos.length, most: limits.photos };
  const surplus = photos.length - limits.photos;
  const done = photos.length - waiting.length;
  const progress = t('photos.adding', { number: done + 1, total: photos.length });

  useEffect(() => void addInterrupted().then(finishArrivals), []);

  const header = (
    <>
      <View style={styles.heading}>
        <Txt variant="title" role="heading" aria-level={2}>
          {t('photos.title')}
        </Txt>
        <Txt
          variant="caption"
          color={surplus >= 0 ? 'highlight' : undefined}
          role="status"
          aria-label={t('photos.countLabel', counted)}
        >
          {t('common.count', counted)}
        </Txt>
      </View>
      <ButtonRow>
        <Button grow kind="outline" icon="images-outline" label={t('photos.add')} onPress={addFromLibrary} />
        <Button grow kind="outline" icon="camera-outline" label={t('photos.camera')} onPress={addFromCamera} />
      </ButtonRow>
      {surplus > 0 && (
        <Strip inset icon="cut-outline" text={t('photos.trim', { count: surplus, most: limits.photos })} />
      )}
    </>
  );
  const footer =
    photos.length === 0 ? (
      <Notice icon="camera" title={t('photos.emptyTitle')} body={t('photos.emptyBody', counted)} />
    ) : (
      <Txt center variant="caption" style={styles.hint}>
        {t(photos.length > 1 ? 'photos.hint' : 'photos.hintOne')}
      </Txt>
    );

  return (
    <View style={styles.step}>
      <PhotoGrid photos={photos} coverId={coverId} waiting={waiting} header={header} footer={footer} />
      {waiting.length > 0 && (
        <View style={styles.adding}>
          <View style={styles.progress}>
            <Txt variant="chip">{progress}</Txt>
            <Segments done={done} total={photos.length} label={progress} />
          </View>
          <Button
            small
            kind="plain"
            label={t('photos.stop')}
            spoken={t('photos.stopAdding')}
            onPress={() => stopAdding(pictureIdsOf(waiting))}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  step: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingTop: space.wide },
  hint: { paddingTop: space.wide },
  adding: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingLeft: space.gutter,
    paddingVertical: space.tight,
    borderTopWidth: 1,
    borderColor: c.hairline,
  },
  progress: { flex: 1, gap: space.tight },
}));
