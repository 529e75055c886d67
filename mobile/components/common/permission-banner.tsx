import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { Banner } from './banner';
import { Button } from './button';

/** Explains a denied permission, and opens the app's page in the system settings. */
export function PermissionBanner({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  return (
    <Banner tone="warning" icon="lock-outline" title={title} message={message}>
      <Button
        label={t('actions.openSettings')}
        variant="muted"
        onPress={() => openSettings().catch(() => showError(t('errors.settingsUnavailable')))}
      />
    </Banner>
  );
}
