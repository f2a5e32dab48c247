import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import {
  formatDistanceM,
  MAX_DISTANCE_M,
  MIN_DISTANCE_M,
} from '../../../domain/distance';
import { cameraColors } from '../../../styles/screeningColors';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

const SCALE_START_M = 2;
const SCALE_END_M = 4;
const MARKER_SIZE = 24;

function getScalePosition(distanceM: number): `${number}%` {
  const ratio = (distanceM - SCALE_START_M) / (SCALE_END_M - SCALE_START_M);
  return `${100 * Math.min(Math.max(ratio, 0), 1)}%`;
}

export function DistanceGauge({
  distanceM,
}: {
  distanceM: number | null;
}): ReactElement {
  const { t } = useTranslation('screening');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={
        distanceM === null
          ? t('position.gaugeEmpty')
          : t('position.gauge', { distance: formatDistanceM(distanceM) })
      }
    >
      <View style={styles.track}>
        <View style={styles.validRange} />
        {distanceM !== null && (
          <View
            style={[styles.marker, { left: getScalePosition(distanceM) }]}
          />
        )}
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" isSecondary>
          {t('distance', { distance: SCALE_START_M })}
        </AppText>
        <AppText variant="captionStrong" color={colors.success.foreground}>
          {t('distance', { distance: `${MIN_DISTANCE_M} – ${MAX_DISTANCE_M}` })}
        </AppText>
        <AppText variant="caption" isSecondary>
          {t('distance', { distance: SCALE_END_M })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    justifyContent: 'center',
    height: 12,
    marginHorizontal: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  validRange: {
    position: 'absolute',
    left: getScalePosition(MIN_DISTANCE_M),
    width: getScalePosition(SCALE_START_M + MAX_DISTANCE_M - MIN_DISTANCE_M),
    height: '100%',
    backgroundColor: cameraColors.ready,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
