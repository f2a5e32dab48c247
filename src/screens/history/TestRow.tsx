import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { OutcomeBadge } from '../../components/common/OutcomeBadge';
import { Touchable } from '../../components/common/Touchable';
import { formatAcuity, formatDate } from '../../locales/formats';
import type { CompletedTest } from '../../services/api/completedTest';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export function TestRow({ test }: { test: CompletedTest }): ReactElement {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const warningColor = colors.warning.foreground;
  const warnings =
    test.symptoms.length > 0
      ? ([...test.warnings, 'symptoms'] as const)
      : test.warnings;
  return (
    <View style={[layoutStyles.column, styles.row]}>
      <Touchable
        testID="test-row"
        onPress={() => navigation.navigate('Result', { testId: test.id })}
      >
        <Card style={styles.card}>
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">
              {formatDate(test.finishedAt)}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t('acuities', {
                right: formatAcuity(test.rightAcuity),
                left: formatAcuity(test.leftAcuity),
              })}
            </AppText>
            {warnings.length > 0 && (
              <View style={styles.warnings}>
                <Icon name="alert-outline" size={16} color={warningColor} />
                <AppText
                  variant="captionStrong"
                  color={warningColor}
                  style={layoutStyles.fill}
                >
                  {warnings.map(kind => t(`rowWarning.${kind}`)).join(' · ')}
                </AppText>
              </View>
            )}
          </View>
          <OutcomeBadge outcome={test.outcome} symptoms={test.symptoms} />
          <Icon name="chevron-right" size={20} color={colors.textSecondary} />
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  warnings: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
});
