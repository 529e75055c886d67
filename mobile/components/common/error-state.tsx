import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, toApiError } from '../../lib/api/api-error';
import { EmptyState } from './empty-state';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);
  const apiError = toApiError(error);
  const isConnectionError = apiError.code === 'offline' || apiError.code === 'timeout';

  async function retryQuery(): Promise<void> {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  const action = {
    label: t('actions.retry'),
    icon: 'refresh',
    onPress: retryQuery,
    isLoading: isRetrying,
  } as const;
  return isRefusal(apiError) ? (
    <EmptyState drawing="search" title={apiError.message} action={action} />
  ) : (
    <EmptyState
      drawing={isConnectionError ? 'offline' : 'scissors'}
      title={t('errors.loadFailed')}
      message={apiError.message}
      action={action}
    />
  );
}
