import type { ReactElement } from 'react';

import { useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps, rowStyles } from './RowLabel';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps extends RowLabelProps {
  role?: keyof typeof ICONS;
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
  const uncheckedColor = isDisabled ? colors.disabled : colors.controlBorder;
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
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={26}
        color={isChecked ? colors.primary : uncheckedColor}
      />
    </Touchable>
  );
}
