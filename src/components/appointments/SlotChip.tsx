import type { ReactElement } from 'react';

import {
  formatClinicTime,
  formatShortClinicDateTime,
} from '../../locales/clinicTime';
import type { Slot } from '../../services/api/clinicsApi';
import { useIsOnline } from '../../shared/redux/hooks';
import { Chip } from '../common/Chip';

interface SlotChipProps {
  slot: Slot;
  /** Leaves the day out, under a heading that names it. */
  isTimeOnly?: boolean;
  isSelected?: boolean;
  onSelect(slot: Slot): void;
}

export function SlotChip({
  slot,
  isTimeOnly = false,
  isSelected = false,
  onSelect,
}: SlotChipProps): ReactElement {
  const dateTime = formatShortClinicDateTime(slot.startsAt);
  return (
    <Chip
      label={isTimeOnly ? formatClinicTime(slot.startsAt) : dateTime}
      accessibilityLabel={dateTime}
      isSelected={isSelected}
      isDisabled={!useIsOnline()}
      onPress={() => onSelect(slot)}
    />
  );
}
