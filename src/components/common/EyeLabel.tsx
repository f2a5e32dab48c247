import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { AppText } from './AppText';

/** An eye's name after its marker: a circle for the right eye, a diamond for the left. */
export function EyeLabel({ eye }: { eye: 'R' | 'L' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <View style={eye === 'R' ? styles.circle : styles.diamond} />
      <AppText variant="caption" isSecondary>
        {t(`eye.${eye}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  circle: {
    width: 9,
    height: 9,
    borderRadius: radius.full,
    backgroundColor: colors.rightEye,
  },
  diamond: {
    width: 8,
    height: 8,
    backgroundColor: colors.leftEye,
    transform: [{ rotate: '45deg' }],
  },
}));
