import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListClientRecordsInfiniteQuery } from '../../store/api/client-records-api';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { DetailScreen } from '../common/screen';
import { RowGroupSkeleton } from '../common/skeleton';
import { ClientRecordCard } from './client-record-card';

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const query = useListClientRecordsInfiniteQuery();
  return (
    <DetailScreen title={t('clients.title')} subtitle={t('clients.subtitle')}>
      <PagedList
        query={query}
        getKey={(record) => record.clientId}
        renderItem={(record) => <ClientRecordCard record={record} />}
        estimatedItemHeight={140}
        skeleton={<RowGroupSkeleton rowCount={2} />}
        emptyState={
          <EmptyState
            drawing="scissors"
            title={t('clients.empty')}
            message={t('clients.emptyAdvice')}
          />
        }
      />
    </DetailScreen>
  );
}
