import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Stepper } from '../../components/common/Stepper';
import { getAgeInYears, MAX_TEST_AGE, MIN_TEST_AGE } from '../../domain/age';
import { getAnswerRowCount } from '../../domain/optotype';
import type { ScreenProps } from '../../routes/routeParams';
import type { Symptom } from '../../services/api/screeningApi';
import type { Child } from '../../services/api/types';
import { selectDistanceCalibration } from '../../shared/redux/calibrationSlice';
import {
  useAppSelector,
  useChild,
  useIsOnline,
} from '../../shared/redux/hooks';
import { BlockedState, type BlockReason } from './components/BlockedState';
import { ClinicButton } from './components/ClinicButton';
import { MissingChildScreen } from './components/MissingChildScreen';
import { PreparationLinks } from './setup/PreparationLinks';
import {
  type Checklist,
  isChecklistComplete,
  SetupChecklist,
} from './setup/SetupChecklist';
import { SetupFooter } from './setup/SetupFooter';
import { SetupGuide } from './setup/SetupGuide';
import { SymptomCard } from './setup/SymptomCard';
import { useTestStart } from './setup/useTestStart';
import { useDisplayMetrics } from './useDisplayMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';

const STEPS = ['prepare', 'position', 'test'] as const;

export function TestSetupScreen({
  navigation,
  route,
}: ScreenProps<'TestSetup'>): ReactElement {
  const child = useChild(route.params.childId);
  return child ? (
    <TestSetup child={child} navigation={navigation} />
  ) : (
    <MissingChildScreen />
  );
}

interface TestSetupProps {
  child: Child;
  navigation: ScreenProps<'TestSetup'>['navigation'];
}

function TestSetup({ child, navigation }: TestSetupProps): ReactElement {
  const { t } = useTranslation('screening');
  const isOnline = useIsOnline();
  const safeAreaSize = useSafeAreaSize();
  const { metrics, density } = useDisplayMetrics();
  const distanceCalibration = useAppSelector(state =>
    selectDistanceCalibration(state, child.id),
  );
  const [symptoms, setSymptoms] = useState<Symptom[]>([]);
  const [checklist, setChecklist] = useState<Checklist>({
    isRoomBright: false,
    withGlasses: child.wearsGlasses,
    isGlassesConfirmed: false,
    isCoverReady: false,
  });
  const start = useTestStart({
    childId: child.id,
    withGlasses: checklist.withGlasses,
    symptoms,
    density,
    distanceCalibration,
  });

  function getBlockReason(): BlockReason | null {
    const ageYears = getAgeInYears(child.birthDate, Date.now());
    if (ageYears < MIN_TEST_AGE || ageYears > MAX_TEST_AGE) {
      return ageYears < MIN_TEST_AGE ? 'tooYoung' : 'tooOld';
    }
    if (metrics === 'failed') {
      return 'displayError';
    }
    if (density && getAnswerRowCount(safeAreaSize, density) === null) {
      return 'smallScreen';
    }
    if (!isOnline) {
      return 'offline';
    }
    return start.isPermissionDenied ? 'permission' : null;
  }

  const blockReason = getBlockReason();
  const title = t('title', { name: child.name });

  if (blockReason) {
    const clinicButton = <ClinicButton childId={child.id} />;
    const actions: Partial<Record<BlockReason, ReactElement>> = {
      tooYoung: clinicButton,
      tooOld: clinicButton,
      smallScreen: (
        <Button
          label={t('preparation.screen')}
          variant="outline"
          onPress={() => navigation.navigate('ScreenCalibration')}
        />
      ),
    };
    return (
      <Screen header={<ScreenHeader title={title} exit="close" />}>
        <BlockedState reason={blockReason} action={actions[blockReason]} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={title} exit="close">
          <Stepper
            labels={STEPS.map(step => t(`steps.${step}`))}
            currentIndex={0}
          />
        </ScreenHeader>
      }
      footer={
        metrics !== 'loading' && (
          <SetupFooter
            child={child}
            start={start}
            hasDensity={density !== null}
            isChecklistComplete={isChecklistComplete(checklist)}
          />
        )
      }
    >
      <ScrollContent>
        <SetupGuide />
        {/* The request already holds the answers, so a change now would not be recorded. */}
        <SetupChecklist
          checklist={checklist}
          wearsGlasses={child.wearsGlasses}
          onChange={next => !start.isStarting && setChecklist(next)}
        />
        <SymptomCard
          childId={child.id}
          symptoms={symptoms}
          onChange={next => !start.isStarting && setSymptoms(next)}
        />
        <PreparationLinks
          childId={child.id}
          isDistanceCalibrated={distanceCalibration !== null}
          isScreenCalibrated={density?.isCalibrated ?? false}
        />
      </ScrollContent>
    </Screen>
  );
}
