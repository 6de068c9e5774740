import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { useRecipients } from '@/hooks/useRecipients';
import { services } from '@/lib/boot/services';
import { queueRecommendation, type Offer } from '@/lib/inbox/sending';
import { RecipientList } from './RecipientList';
import { SendBar } from './SendBar';

interface Props {
  offer: Offer;
  /** The only friends offered, ticked already. */
  onlyTo?: string[];
  message: string;
  onQueued(): void;
  onFindFriends(): void;
}

export function RecommendSheet({ offer, onlyTo, message, onQueued, onFindFriends }: Props) {
  const { t } = useTranslation();
  const live = useRecipients(offer.places.map(({ id }) => id));
  const [ticked, setTicked] = useState(onlyTo ?? []);
  const toggle = useCallback(
    (id: string) => setTicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );

  return (
    <Loaded padded live={live}>
      {(friends) => {
        const recipients = onlyTo ? friends.filter(({ id }) => onlyTo.includes(id)) : friends;
        const chosen = recipients.filter(({ id }) => ticked.includes(id));
        if (recipients.length === 0) {
          return (
            <Scroller>
              <Notice icon="people" title={t('inbox.send.noFriends.title')} body={t('inbox.send.noFriends.body')}>
                <Button icon="person-add" label={t('inbox.findFriends')} onPress={onFindFriends} />
              </Notice>
            </Scroller>
          );
        }
        return (
          <>
            <RecipientList offer={offer} recipients={recipients} chosen={chosen} onToggle={toggle} />
            <SendBar
              chosen={chosen}
              placeholder={t(onlyTo ? 'inbox.send.backPlaceholder' : 'inbox.send.placeholder')}
              startWith={message}
              onSend={(typed) => queueRecommendation(services(), offer, chosen, typed).then(onQueued)}
            />
          </>
        );
      }}
    </Loaded>
  );
}
