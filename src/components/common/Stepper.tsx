import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

interface StepperProps {
  labels: readonly string[];
  currentIndex: number;
}

export function Stepper({ labels, currentIndex }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stepProgress', {
        step: currentIndex + 1,
        stepCount: labels.length,
        label: labels[currentIndex],
      })}
      style={[layoutStyles.column, layoutStyles.row, styles.stepper]}
    >
      {labels.map((label, index) => {
        const isReached = index <= currentIndex;
        const isDone = index < currentIndex;
        const color = isReached ? colors.primary : colors.textSecondary;
        return (
          <Fragment key={label}>
            {index > 0 && (
              <View style={[styles.connector, isReached && styles.filled]} />
            )}
            <View
              style={[
                styles.circle,
                isReached && styles.reachedCircle,
                isDone && styles.filled,
              ]}
            >
              {isDone ? (
                <Icon name="check" size={16} color={colors.onPrimary} />
              ) : (
                <AppText
                  variant="captionStrong"
                  color={color}
                  allowFontScaling={false}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant={isReached ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.disabled,
  },
  reachedCircle: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.primary },
}));
