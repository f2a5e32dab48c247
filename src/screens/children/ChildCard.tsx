import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import { getAgeInYears } from '../../domain/age';
import type { Child } from '../../services/api/types';
import { useAppSelector } from '../../shared/redux/hooks';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { DueDate } from './DueDate';
import { LatestResult } from './LatestResult';
import { UnsentResult } from './UnsentResult';

export function ChildCard({ child }: { child: Child }): ReactElement {
  const { id: childId, name, latestCompletedTest } = child;
  const { t } = useTranslation(['children', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const unsentTests = useAppSelector(state => state.unsentTests.tests).filter(
    test => test.childId === childId,
  );
  const age = t('common:age', {
    count: getAgeInYears(child.birthDate, new Date()),
  });
  return (
    <Card testID="child-card">
      <View style={styles.identity}>
        <Avatar id={childId} name={name} />
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.6}>
            {name}
          </AppText>
          <AppText variant="caption" isSecondary>
            {child.wearsGlasses ? t('card.ageWithGlasses', { age }) : age}
          </AppText>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('card.editChild', { name })}
          color={colors.textSecondary}
          onPress={() => navigation.navigate('ChildForm', { childId })}
        />
      </View>
      {unsentTests.map(({ testId }) => (
        <UnsentResult key={testId} testId={testId} />
      ))}
      {latestCompletedTest && <LatestResult test={latestCompletedTest} />}
      {!latestCompletedTest && unsentTests.length === 0 && (
        <View style={styles.noTests}>
          <AppText isSecondary align="center">
            {t('card.noTests')}
          </AppText>
        </View>
      )}
      <View style={layoutStyles.wrappingRow}>
        <DueDate child={child} />
        <View style={[layoutStyles.wrappingRow, layoutStyles.shrink]}>
          {latestCompletedTest && (
            <Button
              isCompact
              variant="outline"
              label={t('card.history')}
              accessibilityLabel={t('card.historyOf', { name })}
              onPress={() => navigation.navigate('History', { childId })}
            />
          )}
          <Button
            isCompact
            label={t('card.startTest')}
            accessibilityLabel={t('card.startTestFor', { name })}
            onPress={() => navigation.navigate('TestSetup', { childId })}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  noTests: {
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
