import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/platform/adapters';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <input
      data-testid="date-time-picker"
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{ font: '16px sans-serif', padding: 12, borderRadius: 12, border: '1px solid gray' }}
    />
  );
}
