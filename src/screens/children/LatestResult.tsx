import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AcuityTiles } from '../../components/common/AcuityTiles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { OutcomeBadge } from '../../components/common/OutcomeBadge';
import { TestWarnings } from '../../components/common/TestWarnings';
import { Touchable } from '../../components/common/Touchable';
import { formatShortDate } from '../../locales/formats';
import { isCompletedTest } from '../../services/api/completedTest';
import type { VisionTest } from '../../services/api/types';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { interpretTest } from '../history/result/interpretation';

export function LatestResult({
  test,
}: {
  test: VisionTest;
}): ReactElement | null {
  const { t } = useTranslation('children');
  const { colors } = useTheme();
  const navigation = useNavigation();
  if (!isCompletedTest(test)) {
    return null;
  }
  const { outcome, rightAcuity, leftAcuity } = test;
  const { headline } = interpretTest(test);
  const isDoctorAdvised = headline === 'refer' || headline === 'symptoms';
  return (
    <Touchable
      testID="latest-result"
      onPress={() => navigation.navigate('Result', { testId: test.id })}
      style={styles.result}
    >
      <View style={layoutStyles.row}>
        <OutcomeBadge outcome={outcome} symptoms={test.symptoms} />
        <AppText
          variant="caption"
          isSecondary
          align="right"
          style={layoutStyles.fill}
        >
          {t('card.testedOn', { date: formatShortDate(test.finishedAt) })}
        </AppText>
        <Icon name="chevron-right" size={20} color={colors.textSecondary} />
      </View>
      {headline !== 'normal' && (
        <AppText
          variant="captionStrong"
          color={colors[isDoctorAdvised ? 'danger' : 'caution'].foreground}
        >
          {t(`card.nextStep.${headline}`)}
        </AppText>
      )}
      <AcuityTiles rightAcuity={rightAcuity} leftAcuity={leftAcuity} />
      <TestWarnings test={test} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.sm } });
