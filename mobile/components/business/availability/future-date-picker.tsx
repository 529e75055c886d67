import { addDays } from '@hearthcut/core/calendar-dates';
import { LIMITS } from '@hearthcut/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../lib/device/device-context';
import type { DatePickerProps } from '../../../lib/device/ports';

interface FutureDatePickerProps extends Pick<
  DatePickerProps,
  'title' | 'initialValue' | 'onConfirm' | 'onCancel'
> {
  /** In the stylist's time zone. */
  today: string;
}

export function FutureDatePicker({ today, ...props }: FutureDatePickerProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const { DatePicker } = useDevice();
  return (
    <DatePicker
      {...props}
      confirmLabel={t('availability.choose')}
      cancelLabel={t('common:actions.cancel')}
      minDate={today}
      maxDate={addDays(today, LIMITS.maxBlackouts - 1)}
    />
  );
}
