import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { layoutStyles } from '../../components/common/layoutStyles';
import type { FrameOptics } from '../../domain/distance';
import {
  addCalibrationSample,
  CALIBRATION_SAMPLE_COUNT,
} from '../../domain/distanceCalibration';
import { MAX_CONSECUTIVE_FAILURE_COUNT } from '../../domain/screening/machine';
import { computeMedian } from '../../domain/statistics';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  type FrameAnalysis,
  useAnalyzeCalibrationFrameMutation,
} from '../../services/api/screeningApi';
import { useDevice } from '../../services/device/DeviceContext';
import { CameraPanel } from '../screening/camera/CameraPanel';
import {
  CameraHeader,
  CameraViewport,
} from '../screening/camera/CameraViewport';
import type { AnalyzedFrame } from '../screening/camera/frameLoop';
import { getPromptKey } from '../screening/camera/prompts';
import { useFrameLoop } from '../screening/camera/useFrameLoop';
import { ProgressDots } from '../screening/components/ProgressDots';
import { useKeepAwake } from '../screening/useKeepAwake';

type Failure = 'analyzerFailure' | 'cameraError';

interface DistanceMeasurementProps {
  childId: string;
  onMeasured(ipdPx: number, optics: FrameOptics): void;
  onCancel(): void;
}

function getFrameFault({ faceFound, faceCount, eyeCovered }: FrameAnalysis) {
  if (!faceFound) {
    return 'noFace';
  }
  if (faceCount > 1) {
    return 'multipleFaces';
  }
  return eyeCovered === 'unclear' ? 'unclear' : null;
}

/** Shows the live camera until a steady series of frames has measured the child's IPD. */
export function DistanceMeasurement({
  childId,
  onMeasured,
  onCancel,
}: DistanceMeasurementProps): ReactElement {
  const { t } = useTranslation(['calibration', 'screening', 'common']);
  const { crashReporter } = useDevice();
  const [analyzeFrame] = useAnalyzeCalibrationFrameMutation();
  const [samplesPx, setSamplesPx] = useState<number[]>([]);
  const [analysis, setAnalysis] = useState<FrameAnalysis | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const failureCount = useRef(0);
  const isActive = useIsForeground() && failure === null;
  const fault = analysis && getFrameFault(analysis);
  useKeepAwake(true);

  function handleFrame({ frame, analysis: result }: AnalyzedFrame): void {
    failureCount.current = 0;
    setAnalysis(result);
    if (getFrameFault(result) !== null || result.ipdPx === null) {
      return;
    }
    const series = addCalibrationSample(samplesPx, result.ipdPx);
    setSamplesPx(series);
    if (series.length === CALIBRATION_SAMPLE_COUNT) {
      onMeasured(computeMedian(series), frame);
    }
  }

  function handleAnalysisError(): void {
    failureCount.current += 1;
    if (failureCount.current === MAX_CONSECUTIVE_FAILURE_COUNT) {
      failureCount.current = 0;
      setFailure('analyzerFailure');
    }
  }

  function handleCameraError(error: unknown): void {
    crashReporter.recordError(error);
    setFailure('cameraError');
  }

  const { cameraRef, face } = useFrameLoop(isActive, {
    analyzeFrame: (jpeg, { focalLengthPx }) =>
      analyzeFrame({
        childId,
        frame: jpeg,
        focalLengthPx: focalLengthPx ?? undefined,
      }).unwrap(),
    onFrameAnalyzed: handleFrame,
    onAnalysisError: handleAnalysisError,
    onCameraError: handleCameraError,
  });

  function getPrompt(): { title: string; hint: string } {
    const key = fault && getPromptKey(fault, analysis.isUnderexposed);
    if (key === null || key === 'unclear') {
      return t(`distance.${key ?? 'measuring'}`, { returnObjects: true });
    }
    return t(`screening:prompt.${key}`, { returnObjects: true });
  }

  return (
    <View style={layoutStyles.fill}>
      <CameraViewport
        cameraRef={cameraRef}
        isActive={isActive}
        isVisible
        hasFailed={failure === 'cameraError'}
        onError={handleCameraError}
        face={face}
        isFaceReady={fault === null}
      >
        <CameraHeader title={t('distance.title')} onExit={onCancel} />
      </CameraViewport>
      {failure === null ? (
        <CameraPanel {...getPrompt()}>
          <ProgressDots
            dotCount={CALIBRATION_SAMPLE_COUNT}
            currentIndex={samplesPx.length}
            label={t('distance.progress', {
              number: samplesPx.length,
              total: CALIBRATION_SAMPLE_COUNT,
            })}
          />
        </CameraPanel>
      ) : (
        <CameraPanel
          title={t(`screening:interruption.${failure}.title`)}
          hint={t(
            failure === 'cameraError'
              ? 'screening:interruption.cameraError.message'
              : 'distance.analyzerFailure',
          )}
          speech={null}
        >
          <Button
            label={t('common:tryAgain')}
            icon="refresh"
            onPress={() => setFailure(null)}
          />
        </CameraPanel>
      )}
    </View>
  );
}
