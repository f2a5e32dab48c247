import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { illustrationColors } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { RowLabel, type RowLabelProps, rowStyles } from './RowLabel';

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={rowStyles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={illustrationColors.white}
        trackColor={{ true: colors.primary, false: colors.controlBorder }}
      />
    </View>
  );
}
