import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, fontFamilies, radius, spacing, useTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the input, such as a clear button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { foreground } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(trailing) && styles.boxWithControl,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        {prefix ? (
          <Text variant="heading" color="muted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={foreground.muted}
          cursorColor={foreground.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker or a sheet. */
export function PickerField({
  value,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Icon name={icon} color="accent" />
        <Text style={styles.pickerValue}>{value}</Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({ colors, foreground, tones }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  boxWithControl: { paddingRight: spacing.xs },
  focused: { borderColor: foreground.accent },
  invalid: { borderColor: tones.danger.solid },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: foreground.default,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  pickerValue: { flex: 1, paddingVertical: spacing.sm, fontSize: 16 },
}));
