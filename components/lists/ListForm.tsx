import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SheetBody } from '@/components/ui/SheetBody';
import { Tap } from '@/components/ui/Tap';
import { limits } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import { explain } from '@/lib/base/explain';
import type { List } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { createList, problemWithListName, relabelList } from '@/lib/lists/lists';
import { t } from '@/locales';
import { openSheet } from '@/stores/promptStore';
import { radius, sizes, space, themedStyles, useTheme } from '@/theme';
import { LIST_ICONS, listIcon } from './listIcons';

interface Props {
  /** Left out for a new list. */
  list?: List;
  onSaved(list: List): void;
}

export function ListForm({ list, onSaved }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [name, setName] = useState(list?.name ?? '');
  const [icon, setIcon] = useState(list?.icon ?? 'restaurant');
  const [tried, setTried] = useState(false);
  const problem = problemWithListName(name);
  useUnsavedSheet(name !== (list?.name ?? ''));

  const [save] = useAction(async () => {
    setTried(true);
    const { db, newId } = services();
    if (!problem)
      onSaved(
        await db.write((tx) =>
          list ? relabelList(tx, list.id, { name, icon }) : createList(tx, newId(), { name, icon }),
        ),
      );
  });

  return (
    <SheetBody footer={<Button label={t(list ? 'common.save' : 'lists.form.create')} onPress={save} />}>
      <Field
        autoFocus={!list}
        label={t('lists.form.name')}
        placeholder={t('lists.form.nameHint')}
        enterKeyHint="done"
        most={limits.listName}
        error={tried && problem ? explain(problem) : null}
        value={name}
        onChangeText={setName}
      />
      <Section title={t('lists.form.icon')}>
        <View role="radiogroup" aria-label={t('lists.form.icon')} style={styles.icons}>
          {LIST_ICONS.map((choice) => {
            const { color } = listIcon(choice);
            const chosen = choice === icon;
            return (
              <Tap
                key={choice}
                role="radio"
                aria-checked={chosen}
                label={t(`lists.icons.${choice}`)}
                onPress={() => setIcon(choice)}
                style={styles.cell}
              >
                <View style={[styles.disc, chosen && { backgroundColor: colors[color] }]}>
                  <Icon name={choice} color={chosen ? 'onSolid' : color} />
                </View>
              </Tap>
            );
          })}
        </View>
      </Section>
    </SheetBody>
  );
}

export const editList = (list?: List): Promise<List | undefined> =>
  openSheet<List>({
    title: t(list ? 'lists.form.editTitle' : 'lists.new'),
    scroll: false,
    render: (close) => <ListForm list={list} onSaved={close} />,
  });

const useStyles = themedStyles((c) => ({
  icons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.gap },
  cell: { width: '16.66%', alignItems: 'center' },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: c.inset,
  },
}));
