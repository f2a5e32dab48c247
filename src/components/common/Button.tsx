import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { Colors } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  | 'primary'
  | 'tinted'
  | 'outline'
  | 'text'
  | 'danger'
  | 'dangerOutline'
  | 'dangerText';

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The smaller size, for buttons inside cards and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  label: string;
  fill?: string;
  border?: string;
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  const danger = colors.danger.foreground;
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { label: colors.onPrimary, fill: colors.primary },
    tinted: { label: colors.primary, fill: colors.tint },
    outline: { label: colors.primary, border: colors.primary },
    text: { label: colors.primary },
    danger: { label: colors.surface, fill: danger },
    dangerOutline: { label: danger, border: danger },
    dangerText: { label: danger },
  };
  const enabledColors = colorsByVariant[variant];
  if (!isDisabled) {
    return enabledColors;
  }
  const hasShape = Boolean(enabledColors.fill ?? enabledColors.border);
  return {
    label: colors.textSecondary,
    fill: hasShape ? colors.disabled : undefined,
  };
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const buttonColors = getButtonColors(useTheme().colors, variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: buttonColors.fill },
        buttonColors.border !== undefined && [
          styles.outlined,
          { borderColor: buttonColors.border },
        ],
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={buttonColors.label} />
      ) : (
        icon && <Icon name={icon} size={20} color={buttonColors.label} />
      )}
      <AppText
        variant="bodyStrong"
        color={buttonColors.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
