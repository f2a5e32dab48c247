import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAcuity } from '../../locales/formats';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { EyeLabel } from './EyeLabel';
import { layoutStyles } from './layoutStyles';

interface AcuityTilesProps {
  rightAcuity: number;
  leftAcuity: number;
}

export function AcuityTiles({
  rightAcuity,
  leftAcuity,
}: AcuityTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={layoutStyles.wrappingRow}>
      {(['R', 'L'] as const).map(eye => (
        <View key={eye} accessible style={styles.tile}>
          <EyeLabel eye={eye} />
          <AppText variant="title">
            {formatAcuity(eye === 'R' ? rightAcuity : leftAcuity)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
