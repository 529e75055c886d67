import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/common/screen';

export default function StylistsRoute(): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.stylists')} />;
}
