import { memo } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/lib/base/dates';
import { dotted } from '@/lib/base/text';
import type { Recipient } from '@/lib/inbox/recipients';
import { t } from '@/locales';

interface Props {
  recipient: Recipient;
  /** How many are being sent. */
  places: number;
  checked: boolean;
  onToggle(id: string): void;
}

function historyInWords({ had, tipped }: Recipient, places: number, now: Date): string | null {
  if (!had) return tipped && places === 1 ? t('inbox.send.history.theirTip') : null;
  if (had.places < places) return t('inbox.send.history.some', { some: had.places, places });
  if (had.waiting) return t('inbox.waiting.title');
  return t('inbox.send.history.sent', { when: timeAgo(had.at, now.getTime()) });
}

export const RecipientRow = memo(function RecipientRow({ recipient, places, checked, onToggle }: Props) {
  const history = historyInWords(recipient, places, useNow());
  return (
    <PersonRow
      flush
      person={recipient}
      caption={dotted(
        t('people.handle', { handle: recipient.handle }),
        !recipient.followsMe && t('inbox.send.notFollowing'),
        history,
      )}
      checked={checked}
      onPress={() => onToggle(recipient.id)}
    />
  );
});
