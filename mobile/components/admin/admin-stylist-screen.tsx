import type { AdminStylist } from '@hearthcut/core/schemas/admin';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useChangeStylistStatusMutation, useGetAdminStylistQuery } from '../../store/api/admin-api';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { ListRow } from '../common/list-row';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { LicenceCard, LicenceCardSkeleton } from './licence-card';
import { SuspensionSheet } from './suspension-sheet';

function ReinstateButton({ stylist }: { stylist: AdminStylist }): ReactNode {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const [changeStylistStatus, { isLoading }] = useChangeStylistStatusMutation();

  async function reinstateStylist(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stylist.reinstateTitle', { name: stylist.name }),
      message: t('stylist.reinstateMessage'),
      confirmLabel: t('stylist.reinstate'),
      variant: 'go',
    });
    if (!isConfirmed) return;
    const { error } = await changeStylistStatus({ stylistId: stylist.id, status: 'approved' });
    if (error) showError(error);
  }

  return (
    <Button
      label={t('stylist.reinstate')}
      variant="go"
      size="large"
      onPress={reinstateStylist}
      isLoading={isLoading}
      requiresNetwork
    />
  );
}

function StylistRecord({ stylist }: { stylist: AdminStylist }): ReactNode {
  const { t } = useTranslation('admin');
  const [isSuspending, setIsSuspending] = useState(false);
  const { id, status, rejectReason } = stylist;
  return (
    <>
      {rejectReason ? (
        <Banner tone="danger" title={t('stylist.reasonGiven')} message={rejectReason} />
      ) : null}
      <LicenceCard stylist={stylist} />
      <RowGroup>
        <ListRow
          icon="account-outline"
          title={t('stylist.profile')}
          onPress={() => router.push(`/stylist/${id}`)}
        />
        <ListRow
          icon="wallet-outline"
          title={t('stylist.balance')}
          onPress={() => router.push(`/admin/balance/${id}`)}
        />
      </RowGroup>
      {status === 'suspended' && <ReinstateButton stylist={stylist} />}
      {status !== 'suspended' && status !== 'unsubmitted' && (
        <Button
          label={t('stylist.suspend')}
          icon="cancel"
          variant="danger"
          onPress={() => setIsSuspending(true)}
          requiresNetwork
        />
      )}
      {isSuspending && <SuspensionSheet stylist={stylist} onClose={() => setIsSuspending(false)} />}
    </>
  );
}

export function AdminStylistScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetAdminStylistQuery(id);
  return (
    <DetailScreen title={t('actors.stylist')}>
      <ScreenBody onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<LicenceCardSkeleton />}>
          {(stylist) => <StylistRecord stylist={stylist} />}
        </QueryState>
      </ScreenBody>
    </DetailScreen>
  );
}
