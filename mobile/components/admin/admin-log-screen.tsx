import type { AdminActionType, AdminLogEntry } from '@hearthcut/core/schemas/admin';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useListAdminLogInfiniteQuery } from '../../store/api/admin-api';
import { EmptyState } from '../common/empty-state';
import type { IconName } from '../common/icon';
import { ListRow } from '../common/list-row';
import { PagedList } from '../common/paged-list';
import { DetailScreen } from '../common/screen';
import { ListSkeleton } from '../common/skeleton';

const ACTION_ICONS: Record<AdminActionType, IconName> = {
  approve_licence: 'check-decagram-outline',
  reject_licence: 'close-circle-outline',
  suspend_stylist: 'account-cancel-outline',
  reinstate_stylist: 'account-check-outline',
  settle_cancelled: 'cancel',
  settle_completed: 'check-all',
  refund: 'cash-refund',
  waive_debt: 'cash-remove',
  close_dispute: 'flag-outline',
  record_payout: 'wallet-outline',
  grant_admin: 'shield-account-outline',
  revoke_admin: 'shield-off-outline',
};

function getSubjectPath({ type, bookingId, subjectId }: AdminLogEntry): string | null {
  if (bookingId) return `/admin/booking/${bookingId}`;
  return type === 'grant_admin' || type === 'revoke_admin' ? null : `/admin/stylist/${subjectId}`;
}

function LogRow({ entry }: { entry: AdminLogEntry }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatMoney } = useMoney();
  const { formatDayAndTime } = useVisitTime();
  const subjectPath = getSubjectPath(entry);
  const attribution = `${entry.adminName ?? t('log.serverCommand')} · ${formatDayAndTime(entry.createdAt)}`;
  return (
    <ListRow
      icon={ACTION_ICONS[entry.type]}
      title={t(`log.actions.${entry.type}`, {
        subject: entry.bookingRef ?? entry.subjectName,
        amount: formatMoney(entry.amountCents ?? 0),
      })}
      subtitle={[attribution, entry.reason].filter(Boolean).join('\n')}
      onPress={subjectPath ? () => router.push(subjectPath) : undefined}
    />
  );
}

export function AdminLogScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const query = useListAdminLogInfiniteQuery();
  return (
    <DetailScreen title={t('log.title')}>
      <PagedList
        query={query}
        getKey={(entry) => String(entry.id)}
        renderItem={(entry) => <LogRow entry={entry} />}
        separator="rule"
        estimatedItemHeight={80}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState drawing="check" title={t('log.empty')} message={t('log.emptyMessage')} />
        }
      />
    </DetailScreen>
  );
}
