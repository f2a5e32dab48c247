import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { formatClinicTime } from '../../../locales/clinicTime';
import type { ScheduleSlot } from '../../../services/api/slotsApi';
import { useIsOnline } from '../../../shared/redux/hooks';
import { useTheme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';

export function SlotRow({
  slot,
  onRemove,
}: {
  slot: ScheduleSlot;
  onRemove(): void;
}): ReactElement {
  const { t } = useTranslation('coordinator');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { startsAt, durationMin, taken, appointmentId } = slot;
  const time = formatClinicTime(startsAt);
  const hasStarted = moment().isAfter(startsAt);
  const freeBadge = (
    <StatusBadge
      label={t(hasStarted ? 'slots.elapsed' : 'slots.free')}
      tone={hasStarted ? 'neutral' : 'info'}
    />
  );
  return (
    <Card isList style={styles.card}>
      <View style={layoutStyles.row}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.5}
          style={layoutStyles.fill}
        >
          {time} –{' '}
          {formatClinicTime(moment(startsAt).add(durationMin, 'minutes'))}
        </AppText>
        {taken ? (
          <StatusBadge label={t('slots.taken')} tone="accent" />
        ) : (
          freeBadge
        )}
        {appointmentId === null ? (
          <IconButton
            icon="trash-can-outline"
            label={t('slots.remove', { time })}
            color={colors.textSecondary}
            isDisabled={!isOnline}
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon="chevron-right"
            label={t('slots.openAppointment', { time })}
            color={colors.textSecondary}
            onPress={() =>
              navigation.navigate('RequestDetail', { appointmentId })
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: spacing.xs } });
