import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { offerErase, offerSignOut } from '@/hooks/accountPrompts';
import { useAction } from '@/hooks/useAction';
import { useAccountStore } from '@/stores/accountStore';

/** The bottom of Profile. */
export function AccountRows() {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.email);
  const [signOut] = useAction(offerSignOut);
  const [erase] = useAction(offerErase);

  if (!email) {
    return (
      <RowGroup>
        <Row
          icon="trash"
          color="hazard"
          titleColor="hazard"
          title={t('account.erase.action')}
          chevron={false}
          onPress={erase}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <Section title={t('account.title')}>
        <RowGroup>
          <Row icon="log-out" title={t('account.signOut.action')} caption={email} chevron={false} onPress={signOut} />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="trash"
          color="hazard"
          titleColor="hazard"
          title={t('account.delete.action')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </>
  );
}
