import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Mascot } from '../../../components/common/Mascot';
import { Notice } from '../../../components/common/Notice';
import { formatDistanceM, isDistanceInRange } from '../../../domain/distance';
import type { PositionCheck } from '../../../domain/screening/positionCheck';
import { type Eye, getOtherEye } from '../../../domain/screening/procedure';
import type { ScreeningState } from '../../../domain/screening/state';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { CameraPanel } from '../camera/CameraPanel';
import { getPromptKey } from '../camera/prompts';
import { DistanceGauge } from './DistanceGauge';
import { PauseNotice } from './PauseNotice';

/** The guidance of Distance and Eye Check. */
export function PositionPanel({
  state: { check, countdownSeconds, eye, pause },
}: {
  state: ScreeningState;
}): ReactElement {
  const { t } = useTranslation('screening');
  const isUnderexposed = check.observation?.isUnderexposed ?? false;
  const promptKey = getPromptKey(check.status, isUnderexposed);
  return (
    <CameraPanel
      title={t(`prompt.${promptKey}.title`)}
      isReady={check.status === 'green'}
      hint={
        countdownSeconds === null
          ? t(`prompt.${promptKey}.hint`)
          : t('position.countdown', { seconds: countdownSeconds })
      }
      speech={
        promptKey === 'noCover'
          ? t(`position.cover.${getOtherEye(eye)}`)
          : undefined
      }
      readout={
        check.distanceM !== null && (
          <DistanceReadout distanceM={check.distanceM} />
        )
      }
    >
      <DistanceGauge distanceM={check.distanceM} />
      <CoverRow check={check} eyeUnderTest={eye} />
      {isUnderexposed && promptKey !== 'underexposed' && (
        <Notice
          tone="warning"
          icon="lightbulb-on-outline"
          message={t('position.underexposedNote')}
        />
      )}
      {pause && <PauseNotice reason={pause.reason} />}
    </CameraPanel>
  );
}

function DistanceReadout({ distanceM }: { distanceM: number }): ReactElement {
  const { success, caution } = useTheme().colors;
  const color = (isDistanceInRange(distanceM) ? success : caution).foreground;
  return (
    <AppText
      aria-hidden
      variant="display"
      color={color}
      maxFontSizeMultiplier={1.2}
    >
      {formatDistanceM(distanceM)}
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.2}>
        {' m'}
      </AppText>
    </AppText>
  );
}

interface CoverRowProps {
  check: PositionCheck;
  eyeUnderTest: Eye;
}

function CoverRow({ check, eyeUnderTest }: CoverRowProps): ReactElement {
  const { t } = useTranslation('screening');
  const { colors } = useTheme();
  const styles = useStyles();
  const eyeToCover = getOtherEye(eyeUnderTest);
  const eyeCovered = check.observation?.eyeCovered;
  const isCovered = eyeCovered === eyeToCover;
  // The title shows the distance prompt first, so this row reports the wrong eye meanwhile.
  const isWrongEyeUnreported =
    eyeCovered === eyeUnderTest && check.status !== 'wrongEye';
  const instruction = isWrongEyeUnreported
    ? t('prompt.wrongEye.title')
    : t(`position.cover.${eyeToCover}`);
  return (
    <View style={styles.coverRow}>
      {/* The owl is the child's mirror image, like the live preview. */}
      <Mascot size={52} coveredSide={eyeToCover === 'L' ? 'left' : 'right'} />
      <AppText variant="bodyStrong" style={layoutStyles.fill}>
        {isCovered ? t(`position.covered.${eyeToCover}`) : instruction}
      </AppText>
      <Icon
        name={isCovered ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isCovered ? colors.success.foreground : colors.controlBorder}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  coverRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
