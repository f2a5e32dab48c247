import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/common/ConfirmationSheet';
import { formatClinicDateTime } from '../../../locales/clinicTime';
import {
  type ScheduleSlot,
  useDeleteSlotMutation,
} from '../../../services/api/slotsApi';

export function RemoveSlotSheet({
  slot,
  onClose,
}: {
  slot: ScheduleSlot;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('coordinator');
  const [deleteSlot, { error, isLoading }] = useDeleteSlotMutation();

  async function removeSlot(): Promise<void> {
    const result = await deleteSlot(slot.id);
    if (result.error === undefined) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('slots.removeTitle')}
      message={t('slots.removeMessage', {
        time: formatClinicDateTime(slot.startsAt),
      })}
      confirmLabel={t('slots.removeConfirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={removeSlot}
      onDismiss={onClose}
    />
  );
}
