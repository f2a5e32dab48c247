import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Notice } from '../../components/common/Notice';
import { formatClinicDateTime } from '../../locales/clinicTime';
import type { Clinic } from '../../services/api/clinicsApi';
import { spacing } from '../../styles/tokens';
import { isSlotCancellable } from './cancellationRule';
import { ClinicHeading } from './ClinicHeading';

interface BookingTimeCardProps {
  clinic: Clinic;
  startsAt: string;
  isSubmitting: boolean;
  onChangeTime(): void;
}

export function BookingTimeCard({
  clinic,
  startsAt,
  isSubmitting,
  onChangeTime,
}: BookingTimeCardProps): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Card>
      <ClinicHeading clinic={clinic} subtitle={clinic.address} />
      <Divider />
      <View style={[layoutStyles.row, styles.timeRow]}>
        <Icon name="calendar-clock-outline" />
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {formatClinicDateTime(startsAt)}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('form.changeTime')}
          accessibilityLabel={t('form.changeTimeLabel')}
          isDisabled={isSubmitting}
          onPress={onChangeTime}
          style={styles.changeButton}
        />
      </View>
      {!isSlotCancellable(startsAt) && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('form.soonTitle')}
          message={t('form.soonMessage')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeRow: { marginVertical: -spacing.sm },
  changeButton: { marginRight: -spacing.md },
});
