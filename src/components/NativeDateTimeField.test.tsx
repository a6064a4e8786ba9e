import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimeFieldProps } from '@/core/services/types';

import { NativeDateTimeField } from './NativeDateTimeField';

const mockOpenDialog = jest.fn();
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const pickerModule = { open: (options: object) => mockOpenDialog(options) };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC\w+Picker$/.test(name) ? pickerModule : registry.getEnforcing(name),
  };
});

const onChange = jest.fn();

/** Selects `timestamp` in the native picker, and returns the options that the picker received. */
async function select(props: Omit<DateTimeFieldProps, 'label' | 'onChange'>, timestamp: number) {
  await render(<NativeDateTimeField {...props} label="Departure" onChange={onChange} />);
  const field = screen.getByLabelText(/Departure/);
  if (Platform.OS === 'ios') {
    await act(() => field.props.onChange({ nativeEvent: { timestamp } }));
    return { ...field.props, value: field.props.date };
  }
  mockOpenDialog.mockResolvedValue({ action: `${props.mode}SetAction`, timestamp });
  await fireEvent.press(field);
  return mockOpenDialog.mock.lastCall[0];
}

it('shows a time on the 24-hour clock, independently of the device zone', async () => {
  const options = await select({ mode: 'time', value: '20:00' }, 0);

  expect(options).toMatchObject({
    value: Date.parse('2001-01-01T20:00Z'),
    timeZoneName: 'UTC',
    ...(Platform.OS === 'ios' ? { locale: 'en_GB' } : { is24Hour: true }),
  });
});

it('reports the selected time as HH:MM', async () => {
  await select({ mode: 'time', value: '20:00' }, Date.parse('2001-01-01T07:05Z'));

  expect(onChange.mock.calls).toEqual([['07:05']]);
});

it('shows a day and its limits at noon in the device zone', async () => {
  const days = { value: '2027-03-28', minimumDay: '2027-03-27', maximumDay: '2027-04-26' };

  const options = await select({ mode: 'date', ...days }, 0);

  expect(options).toMatchObject({
    value: new Date(2027, 2, 28, 12).getTime(),
    minimumDate: new Date(2027, 2, 27, 12).getTime(),
    maximumDate: new Date(2027, 3, 26, 12).getTime(),
  });
});

it.each([0, 23])('reports the day that the picker shows at hour %d', async (hour) => {
  await select({ mode: 'date', value: '2027-01-14' }, new Date(2027, 0, 20, hour).getTime());

  expect(onChange.mock.calls).toEqual([['2027-01-20']]);
});

if (Platform.OS === 'android') {
  it('keeps the value when the dialog is dismissed', async () => {
    mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });
    await render(
      <NativeDateTimeField mode="time" label="Time" value="20:00" onChange={onChange} />,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Time, 20:00' }));

    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
}
