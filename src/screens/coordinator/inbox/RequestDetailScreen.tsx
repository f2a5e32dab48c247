import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/common/ErrorState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { Skeleton } from '../../../components/common/Skeleton';
import type { ScreenProps } from '../../../routes/routeParams';
import { getErrorCode } from '../../../services/api/apiError';
import { useGetAppointmentQuery } from '../../../services/api/appointmentsApi';
import { isCompletedTest } from '../../../services/api/completedTest';
import { AnswerButtons, isOpenAppointment } from './AnswerButtons';
import { PatientCards } from './PatientCards';
import { ResultCards } from './ResultCards';
import { SharedPhotos } from './SharedPhotos';
import { useRequestAnswers } from './useRequestAnswers';

export function RequestDetailScreen({
  route,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation('coordinator');
  const answers = useRequestAnswers();
  const { data, error, isError, refetch } = useGetAppointmentQuery(
    route.params.appointmentId,
  );
  // After the guardian deletes the child, the last response must leave the screen too.
  const isDeleted = getErrorCode(error) === 'not_found';
  const appointment =
    data && !isDeleted ? answers.getLatestState(data) : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('detail.title')} />}
      footer={
        appointment && isOpenAppointment(appointment) ? (
          <>
            {answers.notice}
            <AnswerButtons appointment={appointment} answers={answers} />
          </>
        ) : (
          answers.notice
        )
      }
    >
      <ScrollContent onRefresh={refetch}>
        {!appointment &&
          (isError ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton cardCount={3} />
          ))}
        {appointment && (
          <>
            <PatientCards appointment={appointment} />
            {isCompletedTest(appointment.test) && (
              <ResultCards test={appointment.test} />
            )}
            <SharedPhotos appointment={appointment} />
          </>
        )}
      </ScrollContent>
      {answers.declineSheet}
    </Screen>
  );
}
