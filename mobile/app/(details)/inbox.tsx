import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/common/screen';

export default function InboxRoute(): ReactNode {
  const { t } = useTranslation();
  return <DetailScreen title={t('bell.label')} />;
}
