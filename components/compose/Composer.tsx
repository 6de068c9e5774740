import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { offerVerdictBack } from '@/components/inbox/recommend';
import { PhotosStep } from '@/components/photos/PhotosStep';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { Strip } from '@/components/ui/Strip';
import { useFinishDraft } from '@/hooks/useFinishDraft';
import type { Draft } from '@/lib/reviews/draft';
import { dispatchDraft, useDraftStore } from '@/stores/draftStore';
import { DetailsStep } from './DetailsStep';
import { PlaceStep } from './PlaceStep';
import { StepHeader } from './StepHeader';

interface Props {
  draft: Draft;
}

export function Composer({ draft }: Props) {
  const { t } = useTranslation();
  const { step, place } = draft;
  const form = useRef<ScrollView>(null);
  const keepFailure = useDraftStore((state) => state.keepFailure);
  const { save, isEdit, problems } = useFinishDraft(draft, {
    onRefused: (found) =>
      found.place || found.verdict || found.dish ? form.current?.scrollTo({ y: 0 }) : form.current?.scrollToEnd(),
    onFirstPublished: offerVerdictBack,
  });

  const saving = (
    <ButtonRow>
      {!isEdit && <Button grow kind="outline" label={t('compose.saveDraft')} onPress={() => save(false)} />}
      <Button grow label={t('common.save')} onPress={() => save(true)} />
    </ButtonRow>
  );
  const next = (step === 'photos' || place) && (
    <Button
      label={t('common.next')}
      onPress={() => dispatchDraft({ type: 'goTo', step: step === 'place' ? 'photos' : 'details' })}
    />
  );

  return (
    <Page
      title={place?.name ?? t('compose.title')}
      scroll={false}
      top={keepFailure !== null && <Strip icon="alert-circle" color="hazard" text={keepFailure} />}
      footer={step === 'details' ? saving : next}
    >
      <StepHeader current={step} />
      {step === 'place' && <PlaceStep draft={draft} />}
      {step === 'photos' && <PhotosStep />}
      {step === 'details' && (
        <Scroller ref={form}>
          <DetailsStep draft={draft} problems={problems} />
        </Scroller>
      )}
    </Page>
  );
}
