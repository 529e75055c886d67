import { formatPhone } from '@hearthcut/core/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from './use-snackbar';

/** Returns a function that opens the dialler. A device that has none shows the number instead. */
export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation('messages');
  const { showError } = useSnackbar();
  return (phone) => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showError(t('contact.callFailed', { phone: formatPhone(phone) })),
    );
  };
}
