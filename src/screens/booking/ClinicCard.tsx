import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconCaption } from '../../components/appointments/IconCaption';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Touchable } from '../../components/common/Touchable';
import { formatDistrict } from '../../locales/formats';
import type { NearbyClinic, Slot } from '../../services/api/clinicsApi';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { CallButton } from './CallButton';
import { ClinicHeading } from './ClinicHeading';
import { SlotTile } from './SlotTile';

interface ClinicCardProps {
  clinic: NearbyClinic;
  /** False while no child has a result, when the clinic can only be called. */
  canBook: boolean;
  selectedSlotId: string | undefined;
  onSelectSlot(slot: Slot): void;
  onShowAllTimes(): void;
}

export function ClinicCard({
  clinic,
  canBook,
  selectedSlotId,
  onSelectSlot,
  onShowAllTimes,
}: ClinicCardProps): ReactElement {
  const { t } = useTranslation('booking');
  const { colors } = useTheme();
  const hasSlots = clinic.nextSlots.length > 0;
  const offersSlots = canBook && hasSlots;
  return (
    <Card>
      <ClinicHeading clinic={clinic} />
      <View style={layoutStyles.wrappingRow}>
        <AppText
          variant="caption"
          isSecondary
          style={[layoutStyles.grow, layoutStyles.shrink]}
        >
          <AppText variant="captionStrong" color={colors.primary}>
            {clinic.distanceKm < 1
              ? t('clinics.shortDistance')
              : t('clinics.distance', {
                  distance: clinic.distanceKm.toFixed(1),
                })}
          </AppText>
          {` · ${formatDistrict(clinic.district)}`}
        </AppText>
        {offersSlots && (
          <Touchable
            aria-label={t('clinics.allTimesAt', { name: clinic.name })}
            onPress={onShowAllTimes}
            style={styles.allTimes}
          >
            <AppText variant="captionStrong" color={colors.primary}>
              {t('clinics.allTimes')}
            </AppText>
            <Icon name="chevron-right" size={18} />
          </Touchable>
        )}
      </View>
      {offersSlots && (
        // The key resets the scroll position when the list recycles this card.
        <ScrollView
          key={clinic.id}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.slotScroller}
        >
          <View
            role="radiogroup"
            aria-label={clinic.name}
            style={[layoutStyles.row, styles.slots]}
          >
            {clinic.nextSlots.map(slot => (
              <SlotTile
                key={slot.id}
                slot={slot}
                isSelected={slot.id === selectedSlotId}
                onSelect={onSelectSlot}
              />
            ))}
          </View>
        </ScrollView>
      )}
      {!hasSlots && (
        <IconCaption
          icon="calendar-remove-outline"
          text={t('clinics.noSlots')}
        />
      )}
      {!offersSlots && <CallButton phone={clinic.phone} variant="tinted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  allTimes: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  slotScroller: { marginHorizontal: -spacing.lg },
  slots: { paddingHorizontal: spacing.lg },
});
