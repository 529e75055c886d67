import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../lib/api/api-error';
import { Banner } from './banner';
import { Button } from './button';
import type { QueryResult } from './query-state';

/** Reports a failed refetch of data that is still on screen. The offline banner covers offline. */
export function StaleDataBanner({ query }: { query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return null;
  const { code, message } = toApiError(query.error);
  if (code === 'offline') return null;
  return (
    <Banner
      tone="warning"
      title={t('errors.refreshFailed')}
      message={message}
      className="mx-4 mb-3"
    >
      <Button
        label={t('actions.retry')}
        variant="muted"
        onPress={query.refetch}
        isLoading={query.isFetching}
      />
    </Banner>
  );
}
