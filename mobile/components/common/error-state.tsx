import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, toApiError } from '../../lib/api/api-error';
import { EmptyState } from './empty-state';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const apiError = toApiError(error);
  const action = { label: t('actions.retry'), icon: 'refresh', onPress: onRetry } as const;
  return isRefusal(apiError) ? (
    <EmptyState drawing="search" title={apiError.message} action={action} />
  ) : (
    <EmptyState
      drawing="offline"
      title={t('errors.loadFailed')}
      message={apiError.message}
      action={action}
    />
  );
}
