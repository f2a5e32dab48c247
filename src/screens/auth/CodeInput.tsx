import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Digit boxes under one transparent input, which keeps paste and one-time-code autofill working. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < code.length && styles.filledBox,
              index === code.length && styles.currentBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="headline" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
  },
  filledBox: { borderColor: colors.primary, backgroundColor: colors.inset },
  currentBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger.foreground },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
