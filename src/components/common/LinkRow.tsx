import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps, rowStyles } from './RowLabel';
import { Touchable } from './Touchable';

interface LinkRowProps extends RowLabelProps {
  value?: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A row that opens another screen or a sheet. */
export function LinkRow({
  value,
  isDisabled = false,
  onPress,
  ...labelProps
}: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={rowStyles.row}>
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText isSecondary align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon
        name="chevron-right"
        color={isDisabled ? colors.disabled : colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
