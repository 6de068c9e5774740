import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { useAccountStore } from '@/stores/accountStore';
import { space } from '@/theme';
import { Avatar } from './Avatar';
import { SignInButton } from './SignInButton';

/** The top of Profile. */
export function AccountHeader() {
  const { t } = useTranslation();
  const status = useAccountStore((state) => state.status);
  const me = useAccountStore((state) => state.me);
  return (
    <View style={styles.header}>
      <View style={styles.person}>
        <Avatar ring person={me} size={64} />
        <View style={styles.words}>
          <Txt variant="subtitle" numberOfLines={2}>
            {me?.displayName ?? t('account.header.title')}
          </Txt>
          <Txt variant={me ? 'body' : 'caption'} color="fgQuiet" numberOfLines={me ? 1 : undefined}>
            {t(`account.header.${status}`, { handle: me?.handle })}
          </Txt>
        </View>
        {me && (
          <IconButton
            icon="create-outline"
            label={t('account.edit.title')}
            onPress={() => router.navigate('/settings/account')}
          />
        )}
      </View>
      {(status === 'signedOut' || status === 'needsProfile') && <SignInButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.wide },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.wide },
  words: { flex: 1, gap: 2 },
});
