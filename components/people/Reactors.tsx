import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Person } from '@/lib/base/types';
import { totalOf } from '@/lib/people/reactions';
import type { Reactions } from '@/lib/people/tables';
import { openSheet } from '@/stores/promptStore';
import { radius, sizes, space, themedStyles } from '@/theme';
import { openProfile, PersonRow } from './PersonRow';
import { reactionLook } from './reactionLook';

interface Props {
  reactions: Reactions;
  me: Person;
}

const MOST_FACES = 3;

/** "You, Mara and 2 others", which opens the whole list. */
export function Reactors({ reactions, me }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mine, people } = reactions;
  const everyone = people && (mine ? [{ ...me, emoji: mine }, ...people] : people);
  if (!everyone?.length) return null;

  const nameOf = ({ id, displayName }: Person) => (id === me.id ? t('common.you') : displayName);
  const [first, second] = everyone.map(nameOf);
  const names = second ? t('people.reactions.names', { first, second, count: totalOf(reactions) - 2 }) : first;

  async function showEveryone() {
    const chosen = await openSheet<Person>({
      title: t('people.reactions.who'),
      scroll: false,
      render: (close) => (
        <PagedList
          data={everyone}
          ItemSeparatorComponent={null}
          renderItem={({ item }) => (
            <PersonRow
              flush
              person={item}
              title={nameOf(item)}
              trailing={<Badge {...reactionLook[item.emoji]} label={t(`people.reactions.${item.emoji}`)} />}
              onPress={item.id === me.id ? undefined : () => close(item)}
            />
          )}
        />
      ),
    });
    if (chosen) openProfile(chosen);
  }

  return (
    <Tap onPress={showEveryone} style={styles.line}>
      <View style={styles.faces}>
        {everyone.slice(0, MOST_FACES).map((person) => (
          <View key={person.id} style={styles.face}>
            <Avatar person={person} size={26} />
          </View>
        ))}
      </View>
      <Txt variant="caption" numberOfLines={1} style={styles.names}>
        {t('people.reactions.reacted', { names })}
      </Txt>
      <Icon name="chevron-forward" size={14} color="fgQuiet" />
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  faces: { flexDirection: 'row', paddingRight: 10 },
  face: { marginRight: -8, padding: 2, borderRadius: radius.round, backgroundColor: c.canvas },
  names: { flexShrink: 1 },
}));
