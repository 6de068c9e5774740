import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { AUDIENCE_ICONS } from '@/components/wall/audienceIcons';
import { limits } from '@/constants/limits';
import { useLive } from '@/hooks/useLive';
import { explain } from '@/lib/base/explain';
import type { Draft, DraftFields } from '@/lib/reviews/draft';
import { readPlaceHistory } from '@/lib/reviews/history';
import type { Problems } from '@/lib/reviews/validation';
import { useAccountStore } from '@/stores/accountStore';
import { dispatchDraft } from '@/stores/draftStore';
import { LastVisit, PastDishes } from './Recollections';
import { VerdictChoice } from './VerdictChoice';
import { VisitedChoice } from './VisitedChoice';

interface Props {
  draft: Draft;
  problems: Problems;
}

const AUDIENCES = ['followers', 'private'] as const;

const edit = (fields: Partial<DraftFields>) => dispatchDraft({ type: 'edit', fields });

export function DetailsStep({ draft, problems }: Props) {
  const { t } = useTranslation();
  const noteInput = useRef<TextInput>(null);
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  const { data: history } = useLive(readPlaceHistory, [], draft.place?.id ?? null);
  const lastVisit = history?.visits.find(({ id, visitedOn }) => id !== draft.reviewId && visitedOn <= draft.visitedOn);
  const problem = (field: keyof Problems) => problems[field] && explain(problems[field]);

  return (
    <>
      <Txt variant="title" role="heading" aria-level={2}>
        {t('compose.how')}
      </Txt>
      {!draft.place && (
        <Button
          kind="outline"
          icon="location-outline"
          label={t('compose.choosePlace')}
          onPress={() => dispatchDraft({ type: 'goTo', step: 'place' })}
        />
      )}
      <FieldError message={problem('place')} />
      <VerdictChoice value={draft.verdict} onChange={(verdict) => edit({ verdict })} />
      <FieldError message={problem('verdict')} />
      {lastVisit && <LastVisit meal={lastVisit} />}
      <Field
        label={t('compose.dish')}
        placeholder={t('compose.dishHint')}
        most={limits.dish}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => noteInput.current?.focus()}
        value={draft.dish}
        onChangeText={(dish) => edit({ dish })}
      />
      {history && <PastDishes dishes={history.dishes} typed={draft.dish} onPick={(dish) => edit({ dish })} />}
      <Field
        multiline
        ref={noteInput}
        label={t('compose.note')}
        placeholder={t('compose.noteHint')}
        most={limits.note}
        value={draft.note}
        onChangeText={(note) => edit({ note })}
      />
      <VisitedChoice
        value={draft.visitedOn}
        photoDate={draft.photos.find(({ takenOn }) => takenOn)?.takenOn}
        onChange={(visitedOn) => edit({ visitedOn })}
      />
      <FieldError message={problem('visitedOn')} />
      {signedIn && (
        <Section title={t('compose.audience')}>
          <ChipRow wrap>
            {AUDIENCES.map((audience) => (
              <Chip
                key={audience}
                label={t(`journal.audience.${audience}`)}
                icon={AUDIENCE_ICONS[audience]}
                selected={draft.audience === audience}
                onPress={() => edit({ audience })}
              />
            ))}
          </ChipRow>
        </Section>
      )}
    </>
  );
}
