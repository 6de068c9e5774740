import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';

interface Props {
  title: string;
  body: string;
}

/** The screen at the end of a link to something that does not exist. */
export function Missing({ title, body }: Props) {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <Notice icon="help" color="highlight" title={title} body={body}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </Notice>
    </Page>
  );
}
