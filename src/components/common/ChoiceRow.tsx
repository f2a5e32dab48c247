import type { ReactElement } from 'react';

import { useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps, rowStyles } from './RowLabel';
import { Touchable } from './Touchable';

const CHECKED_ICONS = {
  checkbox: 'check-circle',
  radio: 'radiobox-marked',
} as const;

interface ChoiceRowProps extends RowLabelProps {
  role?: keyof typeof CHECKED_ICONS;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role = 'checkbox',
  isChecked,
  isDisabled = false,
  onPress,
  ...labelProps
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      <RowLabel {...labelProps} />
      <Icon
        name={isChecked ? CHECKED_ICONS[role] : 'circle-outline'}
        size={26}
        color={isChecked ? colors.primary : colors.controlBorder}
      />
    </Touchable>
  );
}
