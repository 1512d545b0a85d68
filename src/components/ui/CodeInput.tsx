import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';
import { extractOneTimeCode } from '@/utils/oneTimeCode';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (code: string) => void;
  /** Extracts the code from typed or pasted text. The default reads a one-time code. */
  extractCode?: (text: string) => string;
}

/** Six boxes under one invisible input, so that paste and SMS autofill work. */
export function CodeInput({
  label,
  isLabelHidden,
  hint,
  error,
  value,
  onChangeText,
  extractCode = extractOneTimeCode,
  ...inputProps
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          inputMode="numeric"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          autoCorrect={false}
          caretHidden
          {...inputProps}
          value={value}
          onChangeText={(text) => onChangeText(extractCode(text).slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, foreground, tones }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: foreground.accent },
  invalid: { borderColor: tones.danger.solid },
  // iOS sends no touches to a view whose opacity is below 0.01. The tiny font puts the caret
  // at the end of the text wherever the member taps.
  input: { opacity: 0.015, color: colors.card, fontSize: 1 },
}));
