import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { pickAvatar } from '@/hooks/pickAvatar';
import { useAction } from '@/hooks/useAction';
import { showError, showMenu } from '@/stores/promptStore';
import { radius, space, themedStyles } from '@/theme';
import { Avatar } from './Avatar';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'person' | 'previewUri'> {
  onChange(jpeg: Uint8Array | null): unknown;
}

export function AvatarPicker({ onChange, ...avatar }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [change, busy] = useAction(onChange);
  const hasPhoto = Boolean(avatar.previewUri ?? avatar.person?.avatarKey);

  const pick = () => pickAvatar().then((jpeg) => jpeg && change(jpeg), showError);
  const offerChoices = () =>
    showMenu(t('account.avatar.title'), [
      { label: t('account.avatar.choose'), icon: 'images-outline', run: pick },
      { label: t('account.avatar.remove'), icon: 'trash-outline', kind: 'danger', run: () => change(null) },
    ]);

  return (
    <Tap aria-busy={busy} disabled={busy} onPress={hasPhoto ? offerChoices : pick} style={styles.picker}>
      <View>
        <Avatar ring size={80} {...avatar} />
        <View style={styles.badge}>
          {busy ? <Spinner silent color="onSolid" /> : <Icon name="camera" size={16} color="onSolid" />}
        </View>
      </View>
      <Txt variant="chip" color="action">
        {t(hasPhoto ? 'account.avatar.change' : 'account.avatar.add')}
      </Txt>
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  picker: { alignSelf: 'center', alignItems: 'center', gap: space.gap, paddingTop: space.tight },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: c.canvas,
    backgroundColor: c.action,
  },
}));
