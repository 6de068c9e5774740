import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/shell/Missing';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return <Missing title={t('errors.notFound.title')} body={t('errors.notFound.body')} />;
}
