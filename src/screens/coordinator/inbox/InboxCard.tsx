import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentStatusBadge } from '../../../components/appointments/AppointmentStatusBadge';
import { BadgeRow } from '../../../components/appointments/BadgeRow';
import { AcuityTiles } from '../../../components/common/AcuityTiles';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { OutcomeBadge } from '../../../components/common/OutcomeBadge';
import { Touchable } from '../../../components/common/Touchable';
import { getAgeInYears } from '../../../domain/age';
import { formatClinicDateTime } from '../../../locales/clinicTime';
import type { Appointment } from '../../../services/api/appointmentsApi';
import { isCompletedTest } from '../../../services/api/completedTest';
import { useTheme } from '../../../styles/theme';
import { AnswerButtons } from './AnswerButtons';
import { RequestProgress } from './RequestProgress';
import type { RequestAnswers } from './useRequestAnswers';

interface InboxCardProps {
  appointment: Appointment;
  answers: RequestAnswers;
}

export function InboxCard({
  appointment,
  answers,
}: InboxCardProps): ReactElement {
  const { t } = useTranslation('coordinator');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id, status, child, slot, test, note } = appointment;
  const childSummary = t('inbox.childSummary', {
    name: child.name,
    age: getAgeInYears(child.birthDate, Date.now()),
  });
  const time = formatClinicDateTime(slot.startsAt);
  // A white pupil can be retinoblastoma or a cataract.
  const symptomColor = test.symptoms.includes('whitePupil')
    ? colors.danger.foreground
    : colors.warning.foreground;
  return (
    <Card>
      <Touchable
        aria-label={t('inbox.openDetail', { child: childSummary, time })}
        onPress={() =>
          navigation.navigate('RequestDetail', { appointmentId: id })
        }
        style={layoutStyles.row}
      >
        <View style={layoutStyles.fill}>
          <BadgeRow
            badge={
              status === 'requested' && test.outcome !== null ? (
                <OutcomeBadge outcome={test.outcome} symptoms={test.symptoms} />
              ) : (
                <AppointmentStatusBadge status={status} />
              )
            }
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.6}>
              {childSummary}
            </AppText>
            <AppText variant="captionStrong" isSecondary>
              {time}
            </AppText>
          </BadgeRow>
        </View>
        <Icon name="chevron-right" color={colors.textSecondary} />
      </Touchable>
      {isCompletedTest(test) && (
        <AcuityTiles
          rightAcuity={test.rightAcuity}
          leftAcuity={test.leftAcuity}
        />
      )}
      {test.symptoms.length > 0 && (
        <View style={layoutStyles.row}>
          <Icon name="alert-outline" size={16} color={symptomColor} />
          <AppText
            variant="captionStrong"
            color={symptomColor}
            style={layoutStyles.fill}
          >
            {test.symptoms
              .map(symptom => t(`detail.symptom.${symptom}`))
              .join(' · ')}
          </AppText>
        </View>
      )}
      {note !== '' && (
        <AppText variant="caption" numberOfLines={3}>
          “{note}”
        </AppText>
      )}
      <RequestProgress appointment={appointment} />
      {status === 'requested' && (
        <AnswerButtons appointment={appointment} answers={answers} />
      )}
    </Card>
  );
}
