import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFile } from '../../hooks/use-share-file';
import { ListRow } from '../common/list-row';
import { Spinner } from '../common/spinner';

const DATA_EXPORT = {
  url: '/me/export',
  name: 'hearthcut-data.json',
  mimeType: 'application/json',
};

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation('account');
  const { shareFile, isSharing } = useShareFile();
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('download')}
      trailing={isSharing && <Spinner />}
      onPress={() => shareFile(DATA_EXPORT)}
      isDisabled={isSharing}
      requiresNetwork
    />
  );
}
