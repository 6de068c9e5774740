import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { showMoreOf } from '@/hooks/useInbox';
import { dotted } from '@/lib/base/text';
import type { SectionName } from '@/lib/inbox/sections';
import { unreadInWords } from '@/lib/inbox/wording';

interface Props {
  section: SectionName;
  showing: number;
  /** Among those that it would show. */
  unread: number;
}

export function ShowMore({ section, showing, unread }: Props) {
  const { t } = useTranslation();
  const [showMore, busy] = useAction(() => showMoreOf(section, showing));
  return (
    <Button
      small
      kind="plain"
      icon="chevron-down"
      label={dotted(t(`inbox.more.${section}`), unreadInWords(unread))}
      busy={busy}
      onPress={showMore}
    />
  );
}
