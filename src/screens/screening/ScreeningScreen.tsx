import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { layoutStyles } from '../../components/common/layoutStyles';
import { hasEnded, isAnalysisActive } from '../../domain/screening/state';
import type { ScreenProps } from '../../routes/routeParams';
import { CameraHeader, CameraViewport } from './camera/CameraViewport';
import { useScreeningSession } from './session/useScreeningSession';
import { AbandonedView } from './stages/AbandonedView';
import { FinishView } from './stages/FinishView';
import { InterruptionPanel } from './stages/InterruptionPanel';
import { PositionPanel } from './stages/PositionPanel';
import { RestView } from './stages/RestView';
import { TestRunView } from './stages/TestRunView';
import { useDisplayMetrics } from './useDisplayMetrics';

/** Distance and Eye Check and Test Run share one route, so that the camera keeps running. */
export function ScreeningScreen({
  navigation,
  route,
}: ScreenProps<'Screening'>): ReactElement {
  const { childId, testId, distanceModel } = route.params;
  const { t } = useTranslation('screening');
  const { state, camera, sendEvent, submitAnswer, undoAnswer } =
    useScreeningSession({ testId, childId }, distanceModel);
  const { density } = useDisplayMetrics();
  const [isExitRequested, setIsExitRequested] = useState(false);
  const isInProgress = !hasEnded(state);

  const requestExit = useCallback(() => setIsExitRequested(true), []);
  const showResult = useCallback(
    () => navigation.replace('Result', { testId }),
    [navigation, testId],
  );
  usePreventRemove(isInProgress, requestExit);

  function renderStage(): ReactElement {
    const [interruption] = state.interruptions;
    switch (state.phase) {
      case 'positioning':
        return interruption ? (
          <InterruptionPanel
            interruption={interruption}
            onRetry={() =>
              sendEvent({ type: 'interruptionEnded', interruption })
            }
          />
        ) : (
          <PositionPanel state={state} />
        );
      case 'presenting':
      case 'confirming':
        return (
          <TestRunView
            state={state}
            density={density}
            onAnswer={submitAnswer}
            onUndo={undoAnswer}
            onExit={requestExit}
          />
        );
      case 'resting':
        return (
          <RestView
            onContinue={() => sendEvent({ type: 'restEnded' })}
            onExit={requestExit}
          />
        );
      case 'finished':
        return <FinishView testId={testId} onFinish={showResult} />;
      case 'abandoned':
        return (
          <AbandonedView
            childId={childId}
            reason={state.abandonReason ?? 'exit'}
            onRestart={() => navigation.replace('TestSetup', { childId })}
          />
        );
    }
  }

  return (
    <View style={layoutStyles.fill}>
      <CameraViewport
        cameraRef={camera.cameraRef}
        isActive={isAnalysisActive(state)}
        isVisible={state.phase === 'positioning'}
        hasFailed={state.interruptions.includes('cameraError')}
        onError={camera.handleCameraError}
        face={camera.face}
        isFaceReady={state.check.status === 'green'}
      >
        <CameraHeader
          title={t(
            state.pause ? 'position.paused' : `position.title.${state.eye}`,
          )}
          onExit={requestExit}
        />
      </CameraViewport>
      {renderStage()}
      <ConfirmationSheet
        isDestructive
        isVisible={isExitRequested && isInProgress}
        title={t('exit.title')}
        message={t('exit.message')}
        confirmLabel={t('exit.confirm')}
        dismissLabel={t('exit.dismiss')}
        onConfirm={() => sendEvent({ type: 'abandoned', reason: 'exit' })}
        onDismiss={() => setIsExitRequested(false)}
      />
    </View>
  );
}
