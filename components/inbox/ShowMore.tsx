import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { showMoreOf } from '@/hooks/useInbox';
import type { SectionName } from '@/lib/inbox/sections';

interface Props {
  section: SectionName;
  showing: number;
}

export function ShowMore({ section, showing }: Props) {
  const { t } = useTranslation();
  const [showMore, busy] = useAction(() => showMoreOf(section, showing));
  return (
    <Button small kind="plain" icon="chevron-down" label={t(`inbox.more.${section}`)} busy={busy} onPress={showMore} />
  );
}
