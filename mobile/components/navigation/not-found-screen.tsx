import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../lib/navigation';
import { EmptyState } from '../common/empty-state';
import { Screen } from '../common/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        drawing="mapPin"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: goBack }}
      />
    </Screen>
  );
}
