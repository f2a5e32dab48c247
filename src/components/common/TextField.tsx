import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import { fonts, typography } from '../../styles/tokens';
import { Field, type FieldProps, useFieldStyles } from './Field';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    /** Lets a form focus the input that has an error. */
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.box,
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          error !== undefined && fieldStyles.invalidBox,
          isFocused && error === undefined && fieldStyles.focusedBox,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, fontSize: typography.body.fontSize },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
