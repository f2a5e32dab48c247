import type { ReactElement } from 'react';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  accessibilityLabel,
  onPress,
  role = 'radio',
  icon,
  isSelected = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const enabledColor = isSelected ? colors.onPrimary : colors.primary;
  const color = isDisabled ? colors.textSecondary : enabledColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={2}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 44,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { borderColor: colors.disabled, backgroundColor: colors.disabled },
}));
