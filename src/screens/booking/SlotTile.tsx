import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import {
  formatClinicTime,
  formatDay,
  getClinicDate,
  getRelativeDayName,
} from '../../locales/clinicTime';
import type { Slot } from '../../services/api/clinicsApi';
import { useIsOnline } from '../../shared/redux/hooks';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface SlotTileProps {
  slot: Slot;
  isSelected?: boolean;
  onSelect(slot: Slot): void;
}

/** A free slot's day above its time, for a group of slots that spans days. */
export function SlotTile({
  slot,
  isSelected = false,
  onSelect,
}: SlotTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const date = getClinicDate(slot.startsAt);
  const day = getRelativeDayName(date) ?? formatDay(date);
  const time = formatClinicTime(slot.startsAt);
  const isFilled = isSelected && isOnline;
  const timeColor = isOnline ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      role="radio"
      aria-label={`${day} ${time}`}
      aria-checked={isSelected}
      disabled={!isOnline}
      onPress={() => onSelect(slot)}
      style={[
        styles.tile,
        isFilled && styles.filled,
        !isOnline && styles.disabled,
      ]}
    >
      <AppText
        variant="caption"
        color={isFilled ? colors.onPrimary : colors.textSecondary}
        maxFontSizeMultiplier={1.6}
      >
        {day}
      </AppText>
      <AppText
        variant="heading"
        color={isFilled ? colors.onPrimary : timeColor}
        maxFontSizeMultiplier={1.6}
      >
        {time}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 92,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  filled: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.disabled },
}));
