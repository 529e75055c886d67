import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';
import { formatDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAwaitingEarningsInfiniteQuery } from '../../store/api/earnings-api';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { DetailScreen } from '../common/screen';
import { SectionHeader } from '../common/section-header';
import { ListSkeleton } from '../common/skeleton';
import { Text } from '../common/text';
import { EntryRow } from './entry-row';

function renderEntry(entry: EarningsEntry, previousEntry: EarningsEntry | undefined): ReactNode {
  return (
    <>
      {entry.date !== previousEntry?.date && (
        <SectionHeader size="small" title={formatDate(entry.date, 'withYear')} />
      )}
      <EntryRow entry={entry} isPaid={false} />
    </>
  );
}

export function AwaitingScreen(): ReactNode {
  const { t } = useTranslation('earnings');
  const query = useListAwaitingEarningsInfiniteQuery();
  return (
    <DetailScreen title={t('awaiting.title')}>
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={renderEntry}
        estimatedItemHeight={80}
        header={<Text color="secondary">{t('awaiting.explanation')}</Text>}
        skeleton={<ListSkeleton rowCount={5} />}
        emptyState={<EmptyState drawing="check" title={t('awaiting.empty')} />}
      />
    </DetailScreen>
  );
}
