import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { Notice } from '../../../components/common/Notice';
import type { Child } from '../../../services/api/types';
import { useAppSelector } from '../../../shared/redux/hooks';
import { CameraProbe } from './CameraProbe';
import type { useTestStart } from './useTestStart';

interface SetupFooterProps {
  child: Child;
  start: ReturnType<typeof useTestStart>;
  hasDensity: boolean;
  isChecklistComplete: boolean;
}

/** Offers the next thing that the test needs: a calibration, the checklist or Continue. */
export function SetupFooter({
  child,
  start,
  hasDensity,
  isChecklistComplete,
}: SetupFooterProps): ReactElement {
  const { t } = useTranslation(['screening', 'common']);
  const navigation = useNavigation();
  const childId = child.id;
  const hasPracticed = useAppSelector(state =>
    state.guidance.practicedChildIds.includes(childId),
  );

  if (!hasDensity) {
    return (
      <>
        <Notice
          tone="info"
          icon="credit-card-outline"
          message={t('preparation.screenRequiredMessage')}
        />
        <Button
          label={t('preparation.screenRequired')}
          onPress={() => navigation.navigate('ScreenCalibration')}
        />
      </>
    );
  }

  if (start.cameraStatus === 'needsCalibration') {
    return (
      <>
        <Notice
          isAlert
          tone="info"
          icon="tape-measure"
          message={t('preparation.distanceRequiredMessage')}
        />
        <Button
          label={t('preparation.distanceRequired')}
          onPress={() => {
            start.resetCameraStatus();
            navigation.navigate('DistanceCalibration', { childId });
          }}
        />
      </>
    );
  }

  const hasCameraFailed = start.cameraStatus === 'failed';
  const hasFailed = hasCameraFailed || start.error !== undefined;
  const isPracticeOffered =
    !hasPracticed && child.latestCompletedTest === null && !hasFailed;
  return (
    <>
      {start.cameraStatus === 'probing' && (
        <CameraProbe
          onResult={start.createTest}
          onError={start.handleCameraError}
        />
      )}
      {hasCameraFailed && (
        <Notice
          isAlert
          tone="danger"
          icon="camera-off-outline"
          title={t('interruption.cameraError.title')}
          message={t('interruption.cameraError.message')}
        />
      )}
      <ErrorNotice error={start.error} />
      {isPracticeOffered && (
        <Button
          isCompact
          label={t('preparation.practiceFirst')}
          variant="tinted"
          icon="play-circle-outline"
          isDisabled={start.isStarting}
          onPress={() => navigation.navigate('Practice', { childId })}
        />
      )}
      <Button
        label={t(hasFailed ? 'common:tryAgain' : 'common:continue')}
        isDisabled={!isChecklistComplete}
        isLoading={start.isStarting}
        onPress={start.beginStart}
      />
      {!isChecklistComplete && (
        <AppText
          variant="caption"
          isSecondary
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {t('checklist.incomplete')}
        </AppText>
      )}
    </>
  );
}
