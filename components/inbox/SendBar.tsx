import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { limits } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import { lengthOf, tidy } from '@/lib/base/text';
import type { Person } from '@/lib/base/types';
import { MOST_FRIENDS } from '@/lib/inbox/sending';
import { shortName } from '@/lib/inbox/wording';
import { space, themedStyles } from '@/theme';

interface Props {
  chosen: Person[];
  placeholder: string;
  startWith: string;
  onSend(message: string): Promise<void>;
}

/** The message and the button. It holds the text itself, so that typing redraws none of the list above. */
export function SendBar({ chosen, placeholder, startWith, onSend }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [message, setMessage] = useState(startWith);
  const [send, sending] = useAction(() => onSend(message));
  const length = lengthOf(tidy(message));
  const count = chosen.length;
  useUnsavedSheet(length > 0);

  function label() {
    if (count === 0) return t('inbox.send.choose');
    if (count > MOST_FRIENDS) return t('inbox.send.tooManyFriends', { most: MOST_FRIENDS });
    return t('inbox.send.to', { count, name: shortName(chosen[0]) });
  }

  return (
    <View style={styles.bar}>
      <Field
        multiline
        compact
        label={t('inbox.send.message')}
        placeholder={placeholder}
        most={limits.message}
        value={message}
        onChangeText={setMessage}
      />
      <Button
        kind="gold"
        icon="paper-plane"
        label={label()}
        busy={sending}
        disabled={count === 0 || count > MOST_FRIENDS || length > limits.message}
        onPress={send}
      />
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  bar: { gap: space.wide, padding: space.gutter, paddingTop: space.gap, borderTopWidth: 1, borderColor: c.hairline },
}));
