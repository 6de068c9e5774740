import { Txt } from '@/components/ui/Txt';
import type { ListEntry } from '@/lib/base/types';
import { tipInWords } from '@/lib/lists/wording';

interface Props extends Pick<ListEntry, 'tips' | 'note'> {
  lines?: number;
}

/** Why a place is in a list: friends' tips, then the user's own note. */
export function Remarks({ tips, note, lines }: Props) {
  return (
    <>
      {tips.map((tip) => (
        <Txt key={tip.userId + tip.message} variant="caption" color="highlight" numberOfLines={lines}>
          {tipInWords(tip)}
        </Txt>
      ))}
      {note ? (
        <Txt variant="caption" color="fgBody" numberOfLines={lines}>
          {note}
        </Txt>
      ) : null}
    </>
  );
}
