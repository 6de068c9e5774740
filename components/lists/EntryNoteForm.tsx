import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { limits } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import { services } from '@/lib/boot/services';
import { setEntryNote } from '@/lib/lists/entries';

interface Props {
  listId: string;
  placeId: string;
  saved: string;
  onDone(): void;
}

export function EntryNoteForm({ listId, placeId, saved, onDone }: Props) {
  const { t } = useTranslation();
  const [note, setNote] = useState(saved);
  useUnsavedSheet(note !== saved);
  const [save] = useAction(async () => {
    await services().db.write((tx) => setEntryNote(tx, listId, placeId, note));
    onDone();
  });
  return (
    <>
      <Field autoFocus multiline label={t('lists.note')} most={limits.entryNote} value={note} onChangeText={setNote} />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}
