import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openList } from '@/components/lists/openList';
import { savePlaceToList } from '@/components/lists/pickList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { useAction } from '@/hooks/useAction';
import type { PlaceCard } from '@/lib/inbox/sections';
import { space, type Accent } from '@/theme';
import { dismissCard } from './cardActions';

interface Props {
  card: PlaceCard;
}

function Fact({ icon, color, text }: { icon: IconName; color: Accent; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color={color} />
      <Txt variant="chip" color={color} numberOfLines={2} style={styles.shrink}>
        {text}
      </Txt>
    </View>
  );
}

/** What the user's own journal says of the place, and what they can do with the card. */
export function CardFooter({ card }: Props) {
  const { t } = useTranslation();
  const [add] = useAction(() => savePlaceToList(card.place));
  const [dismiss] = useAction(() => dismissCard(card));
  const { verdict = null, lists = [] } = card.known ?? {};
  const added = card.recommendations.every(({ state }) => state === 'added');
  const listNames = lists.map(({ name }) => name).join(', ');

  return (
    <>
      {verdict && <Fact {...verdictLook[verdict]} text={t(`inbox.card.visited.${verdict}`)} />}
      {!added && lists.length > 0 && (
        <Fact icon="bookmark" color="action" text={t('inbox.card.listed', { lists: listNames })} />
      )}
      {added ? (
        <View style={styles.added}>
          <Button
            small
            kind="tinted"
            icon="checkmark"
            label={lists.length > 0 ? t('inbox.card.addedTo', { lists: listNames }) : t('inbox.card.added')}
            onPress={lists.length > 0 ? () => openList(lists[0].id) : add}
            style={styles.shrink}
          />
          <IconButton bare icon="close" color="fgQuiet" label={t('inbox.card.dismiss')} onPress={dismiss} />
        </View>
      ) : (
        <ButtonRow>
          <Button grow kind="outline" label={t('inbox.card.dismiss')} onPress={dismiss} style={styles.button} />
          <Button grow icon="bookmark" label={t('lists.addToList')} onPress={add} style={styles.button} />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  added: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.gap },
  button: { minHeight: 46, paddingHorizontal: space.tight },
  shrink: { flexShrink: 1 },
});
