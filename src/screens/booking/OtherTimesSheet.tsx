import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { layoutStyles } from '../../components/common/layoutStyles';
import {
  type Slot,
  useListFreeSlotsInfiniteQuery,
} from '../../services/api/clinicsApi';
import { useTheme } from '../../styles/theme';
import { SlotTile } from './SlotTile';

const OFFERED_SLOT_COUNT = 6;

interface OtherTimesSheetProps {
  clinicId: string;
  takenSlotId: string;
  onSelect(slot: Slot): void;
  onShowAllTimes(): void;
  onDismiss(): void;
}

/** Offers the clinic's next free slots after another family has taken the chosen one. */
export function OtherTimesSheet({
  clinicId,
  takenSlotId,
  onSelect,
  onShowAllTimes,
  onDismiss,
}: OtherTimesSheetProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { colors } = useTheme();
  const { data, error, isLoading } = useListFreeSlotsInfiniteQuery(clinicId);
  const slots = data?.pages[0].results
    .filter(({ id }) => id !== takenSlotId)
    .slice(0, OFFERED_SLOT_COUNT);
  return (
    <BottomSheet
      isVisible
      title={t('form.takenTitle')}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="outline"
          label={t('clinics.allTimes')}
          onPress={onShowAllTimes}
        />
      }
    >
      <AppText isSecondary>
        {slots?.length === 0 ? t('times.emptyMessage') : t('form.takenMessage')}
      </AppText>
      {isLoading && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
        />
      )}
      <ErrorNotice error={error} />
      <View
        role="radiogroup"
        aria-label={t('form.otherTimes')}
        style={layoutStyles.wrappingRow}
      >
        {slots?.map(slot => (
          <SlotTile key={slot.id} slot={slot} onSelect={onSelect} />
        ))}
      </View>
    </BottomSheet>
  );
}
