import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/i18n';
import type { DateTimePickerProps } from '@/platform/adapters';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = (
  Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open
) as jest.Mock;

function renderPicker(mode: DateTimePickerProps['mode'], value: string): DateTimePickerProps {
  const props = {
    mode,
    value,
    accessibilityLabel: 'Start',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DateTimePicker {...props} />);
  return props;
}

function pickDate(date: Date): void {
  nativePicker.mock.lastCall[0].onValueChange({}, date);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it("shows the value's date in the phone's timezone", () => {
  renderPicker('date', '2031-01-31');

  expect(nativePicker.mock.lastCall[0].value.toDateString()).toBe('Fri Jan 31 2031');
});

it.each([
  ['date', '2031-01-31', '2031-02-01'],
  ['time', '18:00', '00:05'],
] as const)('reports the picked %s as text', (mode, value, expected) => {
  const { onChange } = renderPicker(mode, value);

  pickDate(new Date(2031, 1, 1, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('closes after a pick on Android only', () => {
  const { onClose } = renderPicker('time', '18:00');

  pickDate(new Date());

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('does not reopen the dialog when its parent renders again', () => {
  const props = renderPicker('time', '18:00');
  jest.clearAllMocks();

  screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
