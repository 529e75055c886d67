import { SECOND_MS } from '@hearthcut/core/durations';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useRequestCodeMutation } from '../../store/api/account-api';
import { Button } from '../common/button';
import { IconLine } from '../common/icon-line';

const RESEND_DELAY_S = 30;

/** Counts down, then offers to send another code. */
export function ResendButton({
  phone,
  onResent,
}: {
  phone: string;
  onResent: () => void;
}): ReactNode {
  const { t } = useTranslation('auth');
  const { showMessage, showError } = useSnackbar();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_S);
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setSecondsLeft((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ phone });
    if (error) return showError(error);
    setSecondsLeft(RESEND_DELAY_S);
    showMessage(t('code.resent'));
    onResent();
  }

  if (!isWaiting) {
    return (
      <Button
        label={t('code.resend')}
        variant="link"
        onPress={resendCode}
        isLoading={isLoading}
        requiresNetwork
      />
    );
  }
  return (
    <View className="min-h-11 justify-center">
      <IconLine icon="timer-outline">
        {t('code.resendIn', { seconds: String(secondsLeft).padStart(2, '0') })}
      </IconLine>
    </View>
  );
}
