import type { DeletionPreview } from '@hearthcut/core/schemas/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/use-account';
import { useApiClient } from '../../hooks/use-api-client';
import { useConfirm } from '../../hooks/use-confirm';
import { useMoney } from '../../hooks/use-money';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useDeleteAccountMutation, useGetDeletionPreviewQuery } from '../../store/api/account-api';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { IconLine } from '../common/icon-line';
import { PinnedFooter } from '../common/pinned-footer';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { Text } from '../common/text';
import { DownloadDataRow } from './download-data-row';

const ERASED_DATA = {
  client: ['identity', 'addresses', 'cards', 'messages'],
  stylist: ['identity', 'licence', 'business', 'messages'],
} as const;

function DeletionDetails({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation('account');
  const { formatMoney } = useMoney();
  const role = useRole() === 'stylist' ? 'stylist' : 'client';
  const { blockingBookingCount, owedCents } = preview;
  return (
    <>
      {blockingBookingCount > 0 && (
        <Banner
          tone="danger"
          title={t('delete.blocked.title', { count: blockingBookingCount })}
          message={t(`delete.blocked.${role}`)}
        >
          <Button
            label={t('delete.blocked.action')}
            variant="muted"
            onPress={() => router.dismissTo(role === 'client' ? '/bookings' : '/schedule')}
          />
        </Banner>
      )}
      {owedCents > 0 && (
        <Banner
          tone="warning"
          title={t('delete.owed.title', { amount: formatMoney(owedCents) })}
          message={t('delete.owed.message')}
        />
      )}
      <SectionHeader title={t('delete.erased.title')} />
      <Card>
        {ERASED_DATA[role].map((name) => (
          <IconLine key={name} icon="close">
            {t(`delete.erased.${name}`)}
          </IconLine>
        ))}
      </Card>
      <SectionHeader title={t('delete.kept.title')} />
      <Card>
        <IconLine icon="receipt-text-outline">{t('delete.kept.receipts')}</IconLine>
        <IconLine icon="star-outline">{t(`delete.kept.${role}`)}</IconLine>
      </Card>
      <Text color="secondary">{t('delete.advice')}</Text>
      <RowGroup>
        <DownloadDataRow />
      </RowGroup>
    </>
  );
}

function DeleteAccountButton({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { formatMoney } = useMoney();
  const { session } = useApiClient();
  const { showMessage, showError } = useSnackbar();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.confirm.title'),
      message:
        preview.owedCents > 0
          ? t('delete.confirm.messageWhenOwed', { amount: formatMoney(preview.owedCents) })
          : t('delete.confirm.message'),
      confirmLabel: t('delete.confirm.accept'),
      cancelLabel: t('delete.confirm.cancel'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    const { error } = await deleteAccount();
    if (error) return showError(error);
    await session.signOut();
    showMessage(t('delete.done'));
  }

  return (
    <Button
      label={t('delete.submit')}
      variant="danger"
      size="large"
      onPress={confirmDeletion}
      isLoading={isLoading}
      isDisabled={preview.blockingBookingCount > 0}
      requiresNetwork
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const query = useGetDeletionPreviewQuery();
  const skeleton = (
    <ScreenBody>
      <Skeleton repeatCount={2}>
        <SkeletonBlock className="h-6 w-2/5" />
        <SkeletonBlock className="h-32" />
      </Skeleton>
    </ScreenBody>
  );
  return (
    <DetailScreen title={t('delete.title')}>
      <QueryState query={query} skeleton={skeleton}>
        {(preview) => (
          <ScreenBody
            onRefresh={query.refetch}
            footer={
              <PinnedFooter>
                <DeleteAccountButton preview={preview} />
              </PinnedFooter>
            }
          >
            <DeletionDetails preview={preview} />
          </ScreenBody>
        )}
      </QueryState>
    </DetailScreen>
  );
}
