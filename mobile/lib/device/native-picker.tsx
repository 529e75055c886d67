import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { colors } from '../../constants/theme';
import { PickerSheet } from '../../components/common/picker-sheet';
import { TIME_PICKER_STEP_MIN, type PickerProps } from './ports';

interface NativePickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

/** On iOS the picker is an inline view, so the app supplies the sheet and its buttons. */
function IosPicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  ...sheetProps
}: NativePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  return (
    <Modal transparent animationType="fade" onRequestClose={sheetProps.onCancel}>
      <PickerSheet {...sheetProps} onConfirm={() => onConfirm(value)}>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          minuteInterval={TIME_PICKER_STEP_MIN}
          // The app shows 24-hour times everywhere, and iOS takes the hour cycle from the locale.
          locale={mode === 'time' ? 'en-GB' : undefined}
          themeVariant="dark"
          accentColor={colors.accent}
          style={{ alignSelf: 'center' }}
          onValueChange={(_event, instant) => setValue(instant)}
        />
      </PickerSheet>
    </Modal>
  );
}

/** On Android the picker is a system dialog. It opens once, since reopening resets the selection. */
function AndroidPicker({ mode, ...props }: NativePickerProps): null {
  const confirmValue = useEffectEvent((instant: Date) => props.onConfirm(instant));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.initialValue,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      minuteInterval: TIME_PICKER_STEP_MIN,
      is24Hour: true,
      positiveButton: { label: props.confirmLabel, textColor: colors.accent },
      negativeButton: { label: props.cancelLabel, textColor: colors.accent },
      onValueChange: (_event, instant) => confirmValue(instant),
      onDismiss: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
