import NativeDateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/platform/adapters';

type Mode = DateTimePickerProps['mode'];

/** Both locales use the Gregorian calendar and a 24-hour clock. */
const IOS_LOCALES = { en: 'en_GB', am: 'am_ET@calendar=gregorian;hours=h23' };

/** A date-time string without an offset parses in the phone's timezone, which the picker displays. */
function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

function formatValue(mode: Mode, date: Date): string {
  const localDateTime = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
  return mode === 'date' ? localDateTime.slice(0, 10) : localDateTime.slice(11, 16);
}

interface NativeProps {
  mode: Mode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toNativeProps({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): NativeProps {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue('date', maximumDate) : undefined,
  };
}

function AndroidDialog(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleDismiss = useEffectEvent(() => props.onClose());
  const handleValueChange = useEffectEvent((_event: DateTimePickerChangeEvent, date: Date) => {
    props.onChange(formatValue(mode, date));
    props.onClose();
  });
  // The library's own component reopens the dialog whenever a callback changes identity.
  const getNativeProps = useEffectEvent(() => toNativeProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      is24Hour: true,
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <NativeDateTimePicker
      {...toNativeProps(props)}
      accessibilityLabel={props.accessibilityLabel}
      display="spinner"
      locale={i18n.language === 'am' ? IOS_LOCALES.am : IOS_LOCALES.en}
      onValueChange={(_event, date) => props.onChange(formatValue(props.mode, date))}
    />
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosInlinePicker : AndroidDialog;
