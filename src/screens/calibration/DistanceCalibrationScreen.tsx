import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { MessageState } from '../../components/common/MessageState';
import { Notice } from '../../components/common/Notice';
import { RowLabel, rowStyles } from '../../components/common/RowLabel';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { getAgeInYears } from '../../domain/age';
import type { FrameOptics } from '../../domain/distance';
import {
  type CalibrationVerdict,
  validateCalibration,
} from '../../domain/distanceCalibration';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDate } from '../../locales/formats';
import type { ScreenProps } from '../../routes/routeParams';
import type { Child } from '../../services/api/types';
import {
  distanceCalibrated,
  selectDistanceCalibration,
} from '../../shared/redux/calibrationSlice';
import {
  useAppDispatch,
  useAppSelector,
  useChild,
  useIsOnline,
} from '../../shared/redux/hooks';
import { useCameraPermission } from '../screening/camera/useCameraPermission';
import { BlockedState } from '../screening/components/BlockedState';
import { MissingChildScreen } from '../screening/components/MissingChildScreen';
import { RoomIllustration } from '../screening/setup/RoomIllustration';
import { DistanceMeasurement } from './DistanceMeasurement';

const INSTRUCTIONS = [
  { step: 'phone', icon: 'cellphone' },
  { step: 'tape', icon: 'tape-measure' },
  { step: 'child', icon: 'human-child' },
] as const;

type Stage = 'instructions' | 'measuring' | CalibrationVerdict;

export function DistanceCalibrationScreen({
  navigation,
  route,
}: ScreenProps<'DistanceCalibration'>): ReactElement {
  const { childId } = route.params;
  const { t } = useTranslation(['calibration', 'common']);
  const dispatch = useAppDispatch();
  const child = useChild(childId);
  const isOnline = useIsOnline();
  const permission = useCameraPermission();
  const [stage, setStage] = useState<Stage>('instructions');
  const header = <ScreenHeader title={t('distance.title')} />;

  if (!child) {
    return <MissingChildScreen />;
  }
  const ageYears = getAgeInYears(child.birthDate, Date.now());

  async function startMeasuring(): Promise<void> {
    if (await permission.requestPermission()) {
      setStage('measuring');
    }
  }

  function handleMeasured(ipdPx: number, optics: FrameOptics): void {
    const verdict = validateCalibration(ipdPx, optics, ageYears);
    if (verdict === 'plausible') {
      const calibration = {
        ipdPx,
        frameSize: { width: optics.width, height: optics.height },
        measuredAt: new Date().toISOString(),
      };
      dispatch(distanceCalibrated({ childId, calibration }));
    }
    setStage(verdict);
  }

  if (stage === 'plausible') {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <VerdictMessage verdict={stage} child={child} />
      </Screen>
    );
  }
  if (!isOnline || permission.isDenied) {
    return (
      <Screen header={header}>
        <BlockedState reason={isOnline ? 'permission' : 'offline'} />
      </Screen>
    );
  }
  if (stage === 'measuring') {
    return (
      <DistanceMeasurement
        childId={childId}
        onMeasured={handleMeasured}
        onCancel={() => setStage('instructions')}
      />
    );
  }
  const isFirstAttempt = stage === 'instructions';
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t(isFirstAttempt ? 'distance.start' : 'distance.again')}
          onPress={startMeasuring}
        />
      }
    >
      {isFirstAttempt ? (
        <Instructions child={child} />
      ) : (
        <VerdictMessage verdict={stage} child={child} />
      )}
    </Screen>
  );
}

function Instructions({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation('calibration');
  const calibration = useAppSelector(state =>
    selectDistanceCalibration(state, child.id),
  );
  return (
    <ScrollContent>
      {calibration && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('distance.lastMeasured', {
            date: formatDate(calibration.measuredAt),
          })}
        />
      )}
      <Card>
        <RoomIllustration step="child" />
        <View>
          <AppText role="heading" variant="heading">
            {t('distance.heading')}
          </AppText>
          <AppText variant="caption" isSecondary>
            {t('distance.message', { name: child.name })}
          </AppText>
        </View>
      </Card>
      <Card isList>
        {INSTRUCTIONS.map(({ step, icon }) => (
          <View key={step} style={rowStyles.row}>
            <RowLabel icon={icon} label={t(`distance.steps.${step}`)} />
          </View>
        ))}
      </Card>
    </ScrollContent>
  );
}

interface VerdictMessageProps {
  verdict: CalibrationVerdict;
  child: Child;
}

function VerdictMessage({ verdict, child }: VerdictMessageProps): ReactElement {
  const { t } = useTranslation('calibration');
  const isSaved = verdict === 'plausible';
  const title = t(`distance.${verdict}.title`);
  useAnnouncement(title);
  return (
    <ScrollContent>
      <MessageState
        icon={isSaved ? 'check-bold' : 'tape-measure'}
        tone={isSaved ? 'success' : 'caution'}
        title={title}
        message={t(`distance.${verdict}.message`, { name: child.name })}
      />
    </ScrollContent>
  );
}
