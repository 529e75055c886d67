import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/use-account';
import { useApiClient } from '../../hooks/use-api-client';
import { useConfirm } from '../../hooks/use-confirm';
import { Button } from '../common/button';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { DownloadDataRow } from './download-data-row';

/** The settings that every role has, and Sign out. Put it in a `ScreenBody`. */
export function AccountRows(): ReactNode {
  const { t } = useTranslation('account');
  const role = useRole();
  const confirm = useConfirm();
  const { session } = useApiClient();

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.question'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title={t('edit.title')}
          onPress={() => router.push('/settings/edit')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => router.push('/settings/privacy')}
        />
        {role !== 'admin' && <DownloadDataRow />}
        {role !== 'admin' && (
          <ListRow
            icon="trash-can-outline"
            iconColor="danger"
            title={t('delete.title')}
            titleColor="danger"
            onPress={() => router.push('/settings/delete')}
          />
        )}
      </RowGroup>
      <Button label={t('signOut.label')} icon="logout" variant="muted" onPress={signOut} />
    </>
  );
}
