import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker, TimePicker } from './pickers';

// The kit's Button reads this from the store, which the pickers do not otherwise need.
jest.mock('../../hooks/use-is-offline', () => ({ useIsOffline: () => false }));

// The device is in Europe/London, where this instant is still 9 June in UTC.
jest.useFakeTimers({ now: new Date('2027-06-10T00:30+01:00') });

const onConfirm = jest.fn();
const onCancel = jest.fn();
const dialogProps = {
  title: 'Choose',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm,
  onCancel,
};

function getNativeProps(): BaseProps {
  const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return jest.mocked(nativePicker).mock.lastCall![0];
}

function confirmInstant(instant: Date) {
  const event = { nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } };
  act(() => getNativeProps().onValueChange!(event, instant));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function cancelPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getNativeProps().onDismiss!();
}

describe('DatePicker', () => {
  test.each(['00:30', '23:30'])(
    'confirms 15 June when it is picked at %s in summer time',
    (time) => {
      render(<DatePicker {...dialogProps} initialValue="2027-06-10" />);

      confirmInstant(new Date(`2027-06-15T${time}+01:00`));

      expect(onConfirm.mock.calls).toEqual([['2027-06-15']]);
    },
  );

  test('shows the initial date and the bounds on the same local days', () => {
    render(
      <DatePicker
        {...dialogProps}
        initialValue="2027-06-15"
        minDate="2027-06-10"
        maxDate="2027-08-09"
      />,
    );

    const { value, minimumDate, maximumDate } = getNativeProps();
    expect([value, minimumDate, maximumDate].map((date) => date?.toDateString())).toEqual([
      'Tue Jun 15 2027',
      'Thu Jun 10 2027',
      'Mon Aug 09 2027',
    ]);
  });

  test('opens on minDate when the initial date is earlier', () => {
    render(<DatePicker {...dialogProps} initialValue="2027-06-01" minDate="2027-06-10" />);

    expect(getNativeProps().value.toDateString()).toBe('Thu Jun 10 2027');
  });

  test('cancels without confirming', () => {
    render(<DatePicker {...dialogProps} initialValue="2027-06-10" />);

    cancelPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('does not reset the native picker when the parent renders again', () => {
    render(<DatePicker {...dialogProps} initialValue="2027-06-10" />);
    const { value } = getNativeProps();

    screen.rerender(<DatePicker {...dialogProps} initialValue="2027-06-10" onCancel={jest.fn()} />);

    expect(getNativeProps().value).toBe(value);
  });
});

describe('TimePicker', () => {
  test.each([
    { initialValue: 555, expectedTime: '09:15' },
    { initialValue: 1440, expectedTime: '00:00' },
  ])('shows minute $initialValue as $expectedTime', ({ initialValue, expectedTime }) => {
    render(<TimePicker {...dialogProps} initialValue={initialValue} />);

    expect(getNativeProps().value.toTimeString().slice(0, 5)).toBe(expectedTime);
  });

  test('confirms the wall-clock minute of the day', () => {
    render(<TimePicker {...dialogProps} initialValue={540} />);

    confirmInstant(new Date('2027-06-10T17:45+01:00'));

    expect(onConfirm.mock.calls).toEqual([[17 * 60 + 45]]);
  });
});
