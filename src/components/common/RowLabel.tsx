import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowLabelProps {
  icon?: IconName;
  label: string;
  description?: string;
}

/** The leading part of a list row. */
export function RowLabel({
  icon,
  label,
  description,
}: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} />}
      <View style={rowStyles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isSecondary>
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
