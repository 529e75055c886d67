import { findAction } from '@hearthcut/core/booking-actions';
import type { BookingStatus } from '@hearthcut/core/lifecycle';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatDate, toWallClock } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../hooks/use-confirm';
import { useNow } from '../../hooks/use-now';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useChangeBookingStatusMutation } from '../../store/api/bookings-api';
import { STATUS_APPEARANCES } from '../booking-parts/status-label';
import { Button, type ButtonProps } from '../common/button';
import { Text } from '../common/text';

const STEP_TYPES = ['depart', 'arrive', 'start', 'complete'] as const;

interface Step {
  type: (typeof STEP_TYPES)[number];
  status: BookingStatus;
  opensAt?: string;
}

export function findNextStep(booking: Booking): Step | undefined {
  for (const type of STEP_TYPES) {
    const action = findAction(booking, type);
    if (action?.status) return { type, status: action.status, opensAt: action.opensAt };
  }
  return undefined;
}

interface NextStepButtonProps {
  booking: Booking;
  step: Step;
  size?: ButtonProps['size'];
}

/** On the way, Arrived, Started or Completed. Until its step opens, it says when that will be. */
export function NextStepButton({ booking, step, size }: NextStepButtonProps): ReactNode {
  const { t } = useTranslation('jobs');
  const now = useNow();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const { getToday, formatTime } = useVisitTime();
  const [changeStatus, { isLoading }] = useChangeBookingStatusMutation();
  const isLastStep = step.type === 'complete';
  const opensAt = step.opensAt && now < new Date(step.opensAt) ? step.opensAt : null;

  function describeOpening(instant: string): string {
    const { date } = toWallClock(instant, booking.timeZone);
    const time = formatTime(instant, booking.timeZone);
    return date === getToday(booking.timeZone)
      ? t('steps.opensToday', { time })
      : t('steps.opensLater', { date: formatDate(date, 'short'), time });
  }

  function confirmCompletion(): Promise<boolean> {
    return confirm({
      title: t('steps.completeTitle'),
      message: t('steps.completeMessage', { name: booking.client.name }),
      confirmLabel: t('steps.completeConfirm'),
      cancelLabel: t('steps.completeCancel'),
      variant: 'go',
    });
  }

  async function submitStep(): Promise<void> {
    if (isLastStep && !(await confirmCompletion())) return;
    const { error } = await changeStatus({ bookingId: booking.id, status: step.status });
    if (error) showError(error);
  }

  return (
    <View className="gap-1">
      <Button
        label={t(`steps.${step.type}`)}
        icon={STATUS_APPEARANCES[step.status].icon}
        variant={isLastStep ? 'go' : 'accent'}
        size={size}
        onPress={submitStep}
        isLoading={isLoading}
        isDisabled={opensAt !== null}
        requiresNetwork
      />
      {opensAt !== null && (
        <Text variant="meta" color="secondary" className="text-center">
          {describeOpening(opensAt)}
        </Text>
      )}
    </View>
  );
}
