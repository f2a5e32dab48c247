import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { IconButton } from '../../components/common/IconButton';
import { PillTabs } from '../../components/common/PillTabs';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import {
  adjustPixelsPerInch,
  type CalibrationReference,
  convertMmToPoints,
  isFarFromReportedDensity,
  NOMINAL_POINTS_PER_INCH,
  REFERENCE_LENGTHS_MM,
  type ResolvedDensity,
  type ScreenCalibration,
} from '../../domain/screenCalibration';
import type { DisplayMetrics } from '../../services/device/display';
import { screenCalibrationChanged } from '../../shared/redux/calibrationSlice';
import { useAppDispatch } from '../../shared/redux/hooks';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { BlockedState } from '../screening/components/BlockedState';
import { useDisplayMetrics } from '../screening/useDisplayMetrics';
import { ReferenceOutline } from './ReferenceOutline';

const REFERENCES: CalibrationReference[] = ['card', 'ruler'];

const ADJUSTMENTS = [
  { name: 'muchSmaller', icon: 'chevron-double-down', deltaPt: -8 },
  { name: 'smaller', icon: 'minus', deltaPt: -1 },
  { name: 'larger', icon: 'plus', deltaPt: 1 },
  { name: 'muchLarger', icon: 'chevron-double-up', deltaPt: 8 },
] as const;

export function ScreenCalibrationScreen(): ReactElement {
  const { t } = useTranslation('calibration');
  const { metrics, density } = useDisplayMetrics();
  if (typeof metrics !== 'string') {
    return <ScreenCalibrationForm metrics={metrics} savedDensity={density} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('screen.title')} />}>
      {metrics === 'failed' && <BlockedState reason="displayError" />}
    </Screen>
  );
}

interface ScreenCalibrationFormProps {
  metrics: DisplayMetrics;
  savedDensity: ResolvedDensity | null;
}

function ScreenCalibrationForm({
  metrics,
  savedDensity,
}: ScreenCalibrationFormProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [reference, setReference] = useState<CalibrationReference>('card');
  // Null until the first adjustment, so that a guessed density cannot be saved.
  const [pixelsPerInch, setPixelsPerInch] = useState(
    savedDensity?.pixelsPerInch ?? null,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { pixelsPerPoint, shortSidePx } = metrics;
  const lengthMm = REFERENCE_LENGTHS_MM[reference];
  const density = {
    pixelsPerInch: pixelsPerInch ?? NOMINAL_POINTS_PER_INCH * pixelsPerPoint,
    pixelsPerPoint,
  };
  const adjustedCalibration = {
    pixelsPerInch: density.pixelsPerInch,
    shortSidePx,
  };

  function saveCalibration(calibration: ScreenCalibration | null): void {
    setIsConfirming(false);
    dispatch(screenCalibrationChanged(calibration));
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('screen.title')} />}
      footer={
        <View style={styles.controls}>
          <View style={styles.adjustments}>
            {ADJUSTMENTS.map(({ name, icon, deltaPt }) => (
              <IconButton
                key={name}
                icon={icon}
                label={t(`screen.${name}`)}
                color={colors.primary}
                onPress={() =>
                  setPixelsPerInch(
                    adjustPixelsPerInch(density, lengthMm, deltaPt),
                  )
                }
              />
            ))}
          </View>
          <Button
            label={t('screen.save')}
            isDisabled={pixelsPerInch === null}
            style={styles.save}
            onPress={() =>
              isFarFromReportedDensity(density.pixelsPerInch, metrics)
                ? setIsConfirming(true)
                : saveCalibration(adjustedCalibration)
            }
          />
        </View>
      }
    >
      <ScrollContent>
        <PillTabs<CalibrationReference>
          tabs={REFERENCES.map(value => ({
            value,
            label: t(`screen.reference.${value}`),
          }))}
          selectedValue={reference}
          onSelect={setReference}
        />
        <AppText variant="caption">
          {t(`screen.instruction.${reference}`)}
        </AppText>
        <ReferenceOutline
          reference={reference}
          heightPt={convertMmToPoints(lengthMm, density)}
        />
        {savedDensity?.isCalibrated && metrics.pixelsPerInch !== null && (
          <Button
            label={t('screen.reset')}
            variant="text"
            onPress={() => saveCalibration(null)}
          />
        )}
      </ScrollContent>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('screen.mismatch.title')}
        message={t('screen.mismatch.message')}
        confirmLabel={t('screen.mismatch.confirm')}
        dismissLabel={t('screen.mismatch.dismiss')}
        onConfirm={() => saveCalibration(adjustedCalibration)}
        onDismiss={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  adjustments: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  save: { flexGrow: 1 },
}));
