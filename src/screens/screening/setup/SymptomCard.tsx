import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ChoiceRow } from '../../../components/common/ChoiceRow';
import { Notice } from '../../../components/common/Notice';
import type { Symptom } from '../../../services/api/screeningApi';
import { ClinicButton } from '../components/ClinicButton';

const SYMPTOMS: Symptom[] = ['eyeTurn', 'whitePupil', 'squinting', 'headTilt'];

interface SymptomCardProps {
  childId: string;
  symptoms: Symptom[];
  onChange(symptoms: Symptom[]): void;
}

/** The advice shows here too, since a child who does not finish gets no Result. */
export function SymptomCard({
  childId,
  symptoms,
  onChange,
}: SymptomCardProps): ReactElement {
  const { t } = useTranslation('screening');
  const isUrgent = symptoms.includes('whitePupil');

  function toggleSymptom(symptom: Symptom): void {
    onChange(
      symptoms.includes(symptom)
        ? symptoms.filter(other => other !== symptom)
        : [...symptoms, symptom],
    );
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('symptoms.title')}
        </AppText>
        <AppText variant="caption" isSecondary>
          {t('symptoms.message')}
        </AppText>
        {SYMPTOMS.map(symptom => (
          <ChoiceRow
            key={symptom}
            label={t(`symptoms.${symptom}`)}
            isChecked={symptoms.includes(symptom)}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
      </View>
      {symptoms.length > 0 && (
        <>
          <Notice
            isAlert
            tone={isUrgent ? 'danger' : 'warning'}
            icon="doctor"
            message={t(isUrgent ? 'symptoms.urgentAdvice' : 'symptoms.advice')}
          />
          <ClinicButton childId={childId} />
        </>
      )}
    </Card>
  );
}
