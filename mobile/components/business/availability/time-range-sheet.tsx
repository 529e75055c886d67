import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import { wallClockRangeSchema } from '@hearthcut/core/schemas/availability';
import { formatMinuteOfDay } from '@hearthcut/core/time-format';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../lib/device/device-context';
import { Button } from '../../common/button';
import { ButtonRow } from '../../common/button-row';
import { FieldError } from '../../common/field-error';
import { Sheet } from '../../common/sheet';
import { PickerTile } from './picker-tile';
import type { TimeRange } from './weekly-rules';

const BOUNDS = ['startMin', 'endMin'] as const;

interface TimeRangeSheetProps extends PropsWithChildren {
  title: string;
  initialRange: TimeRange;
  onConfirm: (range: TimeRange) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits a start and an end within one day. `children` are further fields. */
export function TimeRangeSheet({
  title,
  initialRange,
  onConfirm,
  onRemove,
  onClose,
  children,
}: TimeRangeSheetProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const { TimePicker } = useDevice();
  const [range, setRange] = useState(initialRange);
  const [openBound, setOpenBound] = useState<keyof TimeRange | null>(null);
  const errorMessage = wallClockRangeSchema.safeParse(range).error?.issues[0]?.message;

  function setBound(bound: keyof TimeRange, minuteOfDay: number): void {
    const isEndOfDay = bound === 'endMin' && minuteOfDay === 0;
    setRange({ ...range, [bound]: isEndOfDay ? MINUTES_PER_DAY : minuteOfDay });
    setOpenBound(null);
  }

  return (
    <>
      <Sheet title={title} onClose={onClose}>
        <ButtonRow>
          {BOUNDS.map((bound) => (
            <PickerTile
              key={bound}
              label={t(`availability.${bound}`)}
              value={formatMinuteOfDay(range[bound])}
              onPress={() => setOpenBound(bound)}
            />
          ))}
        </ButtonRow>
        <FieldError message={errorMessage} />
        {children}
        <ButtonRow>
          {onRemove && (
            <Button
              label={t('common:actions.remove')}
              variant="danger"
              size="large"
              onPress={onRemove}
            />
          )}
          <Button
            label={t('common:actions.done')}
            size="large"
            onPress={() => onConfirm(range)}
            isDisabled={Boolean(errorMessage)}
          />
        </ButtonRow>
      </Sheet>
      {openBound && (
        <TimePicker
          title={t(`availability.${openBound}`)}
          confirmLabel={t('availability.choose')}
          cancelLabel={t('common:actions.cancel')}
          initialValue={range[openBound]}
          onConfirm={(minuteOfDay) => setBound(openBound, minuteOfDay)}
          onCancel={() => setOpenBound(null)}
        />
      )}
    </>
  );
}
