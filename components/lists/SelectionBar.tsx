import { useTranslation } from 'react-i18next';
import { recommend } from '@/components/inbox/recommend';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import type { Place } from '@/lib/base/types';
import { movePlaces, removePlaces } from './entryActions';

interface Props {
  listId: string;
  places: Place[];
  onDone(): void;
}

export function SelectionBar({ listId, places, onDone }: Props) {
  const { t } = useTranslation();
  const [move] = useAction(async () => (await movePlaces(listId, places)) && onDone());
  const [remove] = useAction(() => removePlaces(listId, places).then(onDone));
  const [send] = useAction(async () => (await recommend({ places })) && onDone());
  if (places.length === 0)
    return (
      <Txt center color="fgQuiet">
        {t('lists.selectHint')}
      </Txt>
    );
  return (
    <>
      <ButtonRow>
        <Button grow kind="outline" icon="arrow-redo-outline" label={t('lists.move')} onPress={move} />
        <Button grow kind="danger" icon="trash-outline" label={t('common.remove')} onPress={remove} />
      </ButtonRow>
      <Button kind="gold" icon="paper-plane" label={t('journal.review.recommend')} onPress={send} />
    </>
  );
}
