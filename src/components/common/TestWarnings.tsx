import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countLevelsBetween } from '../../domain/acuityLevels';
import { formatAcuity, formatShortDate } from '../../locales/formats';
import {
  type CompletedTest,
  getAcuity,
} from '../../services/api/completedTest';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface WarningProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Warning({ icon, title, detail }: WarningProps): ReactElement {
  const color = useTheme().colors.warning.foreground;
  return (
    <View accessible style={layoutStyles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="captionStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color={color}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** The drop and gap warnings of a test with their values, or nothing when it has none. */
export function TestWarnings({
  test,
}: {
  test: CompletedTest;
}): ReactElement | null {
  const { t } = useTranslation('result', { keyPrefix: 'warning' });
  const styles = useStyles();
  const { warnings, droppedEyes, previousTest, rightAcuity, leftAcuity } = test;
  if (warnings.length === 0) {
    return null;
  }
  return (
    <View testID="test-warnings" style={styles.box}>
      {previousTest &&
        droppedEyes.map(eye => {
          const previous = getAcuity(previousTest, eye);
          const current = getAcuity(test, eye);
          return (
            <Warning
              key={eye}
              icon="trending-down"
              title={t(eye, { count: countLevelsBetween(previous, current) })}
              detail={t('dropDetail', {
                date: formatShortDate(previousTest.finishedAt),
                previous: formatAcuity(previous),
                current: formatAcuity(current),
              })}
            />
          );
        })}
      {warnings.includes('gap') && (
        <Warning
          icon="scale-unbalanced"
          title={t('gap', {
            count: countLevelsBetween(rightAcuity, leftAcuity),
          })}
          detail={t('gapDetail', {
            right: formatAcuity(rightAcuity),
            left: formatAcuity(leftAcuity),
          })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.warning.background,
  },
}));
