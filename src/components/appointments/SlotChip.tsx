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
  isSelected: boolean;
  onSelect(slot: Slot): void;
}

/** A free slot's time, under a heading that names its day. */
export function SlotChip({
  slot,
  isSelected,
  onSelect,
}: SlotChipProps): ReactElement {
  return (
    <Chip
      label={formatClinicTime(slot.startsAt)}
      accessibilityLabel={formatShortClinicDateTime(slot.startsAt)}
      isSelected={isSelected}
      isDisabled={!useIsOnline()}
      onPress={() => onSelect(slot)}
    />
  );
}
