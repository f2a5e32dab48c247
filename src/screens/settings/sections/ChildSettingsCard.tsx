import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Divider } from '../../../components/common/Divider';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { LinkRow } from '../../../components/common/LinkRow';
import { formatDate } from '../../../locales/formats';
import { useUpdateChildMutation } from '../../../services/api/childrenApi';
import type { Child } from '../../../services/api/types';
import { selectDistanceCalibration } from '../../../shared/redux/calibrationSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { spacing } from '../../../styles/tokens';

const CYCLE_MONTHS = [3, 6, 12] as const;

export function ChildSettingsCard({ child }: { child: Child }): ReactElement {
  const { id, name } = child;
  const { t } = useTranslation(['settings', 'calibration']);
  const navigation = useNavigation();
  const calibration = useAppSelector(state =>
    selectDistanceCalibration(state, id),
  );
  const [updateChild, { isLoading, originalArgs, error }] =
    useUpdateChildMutation();
  const selectedMonths = isLoading
    ? originalArgs?.cycleMonths
    : child.cycleMonths;

  function handleSelect(cycleMonths: Child['cycleMonths']): void {
    if (!isLoading && cycleMonths !== child.cycleMonths) {
      updateChild({ id, cycleMonths });
    }
  }

  return (
    <Card isList>
      <View style={styles.cycle}>
        <View style={styles.identity}>
          <Avatar id={id} name={name} size={40} />
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" isSecondary aria-live="polite">
              {t('cycle.nextTest', { date: formatDate(child.nextDueDate) })}
            </AppText>
          </View>
        </View>
        <View
          role="radiogroup"
          aria-label={t('cycle.label', { name })}
          style={layoutStyles.wrappingRow}
        >
          {CYCLE_MONTHS.map(months => (
            <View key={months} style={layoutStyles.grow}>
              <Chip
                label={t('cycle.months', { count: months })}
                isSelected={months === selectedMonths}
                onPress={() => handleSelect(months)}
              />
            </View>
          ))}
        </View>
        {child.latestCompletedTest?.outcome === 'refer' && (
          <AppText variant="caption" isSecondary>
            {t('cycle.afterRefer')}
          </AppText>
        )}
        <ErrorNotice error={error} />
      </View>
      <Divider />
      <LinkRow
        icon="tape-measure"
        label={t('calibration:distance.title')}
        description={
          calibration
            ? t('calibration.measuredOn', {
                date: formatDate(calibration.measuredAt),
              })
            : t('calibration.notMeasured')
        }
        onPress={() =>
          navigation.navigate('DistanceCalibration', { childId: id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cycle: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
