import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Strikes through a value that no longer applies. */
  isSuperseded?: boolean;
}

export function DetailRow({
  icon,
  label,
  value,
  isSuperseded = false,
}: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} />
      <View style={styles.text}>
        <AppText isSecondary style={layoutStyles.shrink}>
          {label}
        </AppText>
        <AppText
          variant="bodyStrong"
          isSecondary={isSuperseded}
          style={[layoutStyles.shrink, isSuperseded && styles.superseded]}
        >
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  superseded: { textDecorationLine: 'line-through' },
});
