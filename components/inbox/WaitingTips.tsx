import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useLive } from '@/hooks/useLive';
import { readRecommendationsOf } from '@/lib/inbox/items';
import { withoutRepeats } from '@/lib/inbox/tips';
import { Voice } from './Voice';

interface Props {
  placeId: string;
}

/** For the Place page: what friends said, until adding the place to a list keeps it there. */
export function WaitingTips({ placeId }: Props) {
  const { t } = useTranslation();
  const { data = [] } = useLive(readRecommendationsOf, ['inboxItems', 'friends'], placeId);
  const waiting = withoutRepeats(data.filter(({ state }) => state === 'new'));
  if (waiting.length === 0) return null;
  return (
    <Section title={t('inbox.sentToYou')}>
      {waiting.map((recommendation) => (
        <Voice named key={recommendation.id} recommendation={recommendation} />
      ))}
    </Section>
  );
}
