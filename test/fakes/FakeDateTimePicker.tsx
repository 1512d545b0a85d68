import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/platform/adapters';

/** Pick with `fireEvent.changeText(screen.getByTestId('date-time-picker'), value)`. */
export function FakeDateTimePicker({
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  function pickValue(pickedValue: string): void {
    onChange(pickedValue);
    onClose();
  }

  return <TextInput testID="date-time-picker" value={value} onChangeText={pickValue} />;
}
