import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { NoticeButton } from '../../../components/common/NoticeButton';
import type { Schemas } from '../../../services/api/types';

interface SymptomNoticeProps {
  symptoms: Schemas['Symptom'][];
  /** Undefined where booking is unavailable. */
  onFindClinic?(): void;
}

export function SymptomNotice({
  symptoms,
  onFindClinic,
}: SymptomNoticeProps): ReactElement | null {
  const { t } = useTranslation(['result', 'screening']);
  if (symptoms.length === 0) {
    return null;
  }
  // A white pupil can be retinoblastoma or a cataract.
  const isUrgent = symptoms.includes('whitePupil');
  const tone = isUrgent ? 'danger' : 'caution';
  const lines = [
    t(isUrgent ? 'symptoms.urgentAdvice' : 'symptoms.advice'),
    ...symptoms.map(symptom => `• ${t(`screening:symptoms.${symptom}`)}`),
  ];
  return (
    <Notice
      tone={tone}
      icon="stethoscope"
      title={t(isUrgent ? 'symptoms.urgentTitle' : 'symptoms.title')}
      message={lines.join('\n')}
    >
      {onFindClinic && (
        <NoticeButton
          tone={tone}
          label={t('symptoms.findClinic')}
          onPress={onFindClinic}
        />
      )}
    </Notice>
  );
}
