import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import {
  type CalibrationReference,
  REFERENCE_LENGTHS_MM,
} from '../../domain/screenCalibration';
import { illustrationColors } from '../../styles/colors';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

const TICK_THICKNESS = 1;
const LABEL_HEIGHT = 20;

interface ReferenceOutlineProps {
  reference: CalibrationReference;
  heightPt: number;
}

/** Drawn along the screen's long side, since a card's short side exceeds a small phone's width. */
export function ReferenceOutline({
  reference,
  heightPt,
}: ReferenceOutlineProps): ReactElement {
  const { t } = useTranslation('calibration');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`screen.outline.${reference}`)}
      style={[
        reference === 'card' ? styles.card : styles.ruler,
        { height: heightPt },
      ]}
    >
      {reference === 'card' ? (
        <>
          <View style={styles.chip} />
          <View style={styles.cardNumber} />
          <View style={[styles.cardNumber, styles.cardName]} />
        </>
      ) : (
        <RulerScale heightPt={heightPt} />
      )}
    </View>
  );
}

function RulerScale({ heightPt }: { heightPt: number }): ReactElement[] {
  const styles = useStyles();
  const lengthMm = REFERENCE_LENGTHS_MM.ruler;
  return Array.from({ length: lengthMm + 1 }, (_, positionMm) => {
    const isCentimetre = positionMm % 10 === 0;
    const top = (positionMm * heightPt) / lengthMm - LABEL_HEIGHT / 2;
    return (
      <View key={positionMm} style={[styles.tickRow, { top }]}>
        <View
          style={[
            styles.tick,
            positionMm % 5 === 0 && styles.mediumTick,
            isCentimetre && styles.longTick,
          ]}
        />
        {isCentimetre && (
          <AppText variant="captionStrong" allowFontScaling={false}>
            {positionMm / 10} cm
          </AppText>
        )}
      </View>
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    justifyContent: 'center',
    gap: spacing.lg,
    // A sideways card is wider than a phone, so the shape runs off its edge.
    marginRight: -spacing.lg,
    paddingLeft: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderBottomLeftRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
  chip: {
    width: 68,
    height: 52,
    marginBottom: spacing.xl,
    borderRadius: spacing.sm,
    backgroundColor: illustrationColors.yellow,
  },
  cardNumber: {
    height: 14,
    marginRight: spacing.xxl,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    opacity: 0.35,
  },
  cardName: { width: '40%' },
  ruler: {
    marginVertical: spacing.sm,
    marginLeft: '35%',
    marginRight: spacing.xxl,
    borderLeftWidth: 2,
    borderColor: colors.primary,
  },
  tickRow: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: LABEL_HEIGHT,
  },
  tick: { width: 20, height: TICK_THICKNESS, backgroundColor: colors.primary },
  mediumTick: { width: 34 },
  longTick: { width: 56, height: 2 * TICK_THICKNESS },
}));
