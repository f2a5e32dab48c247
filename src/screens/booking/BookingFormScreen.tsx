import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ErrorState } from '../../components/common/ErrorState';
import { FieldError } from '../../components/common/Field';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { formatShortClinicDateTime } from '../../locales/clinicTime';
import type { ScreenProps } from '../../routes/routeParams';
import { getErrorCode, isConnectionError } from '../../services/api/apiError';
import { useBookAppointmentMutation } from '../../services/api/appointmentsApi';
import { useGetClinicQuery } from '../../services/api/clinicsApi';
import { useIsOnline } from '../../shared/redux/hooks';
import { AttachedResultCard } from './AttachedResultCard';
import { BookingFields } from './BookingFields';
import { type BookingErrorKey, bookingFormSchema } from './bookingFormSchema';
import { BookingStepper } from './BookingStepper';
import { BookingTimeCard } from './BookingTimeCard';
import { CallButton } from './CallButton';
import { DisclosureCard } from './DisclosureCard';
import { OtherTimesSheet } from './OtherTimesSheet';
import { useAttachedResult } from './useAttachedResult';

export function BookingFormScreen({
  navigation,
  route,
}: ScreenProps<'BookingForm'>): ReactElement {
  const { clinicId, slotId, startsAt, testId } = route.params;
  const { t } = useTranslation(['booking', 'common']);
  const isOnline = useIsOnline();
  const clinicQuery = useGetClinicQuery(clinicId);
  const clinic = clinicQuery.data;
  const { children, selection, selectChild } = useAttachedResult(testId);
  // The id is fixed before the first request, so a retry cannot book a second slot.
  const [id] = useState(() => generateUuid());
  const [bookAppointment, { error, isLoading, isSuccess, reset }] =
    useBookAppointmentMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(bookingFormSchema),
    defaultValues: { note: '', contactPhone: '', sharePhotos: false },
  });
  // The keyboard or the footer can hide the field, so the footer repeats its error.
  const fieldError = formState.errors.note ?? formState.errors.contactPhone;
  const isSlotTaken = getErrorCode(error) === 'slot_taken';

  useEffect(() => {
    if (isSuccess) {
      navigation.popToTop();
      navigation.navigate('BookingSuccess', { appointmentId: id });
    }
  }, [isSuccess, id, navigation]);

  const submitForm = handleSubmit(async values => {
    if (selection) {
      Keyboard.dismiss();
      await bookAppointment({
        ...values,
        id,
        slotId,
        childId: selection.child.id,
        testId: selection.test.id,
      });
    }
  });

  function showAllTimes(): void {
    reset();
    navigation.push('ClinicTimes', { clinicId, testId });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('form.title')}>
          <BookingStepper step="details" />
        </ScreenHeader>
      }
      footer={
        clinic &&
        selection && (
          <>
            {!isSlotTaken && <ErrorNotice error={error} />}
            {fieldError ? (
              <FieldError
                message={t(
                  `fieldErrors.${fieldError.message as BookingErrorKey}`,
                )}
              />
            ) : (
              <AppText
                variant="caption"
                isSecondary
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {t('form.summary', {
                  time: formatShortClinicDateTime(startsAt),
                })}
              </AppText>
            )}
            <Button
              label={
                isConnectionError(error)
                  ? t('common:tryAgain')
                  : t('form.submit')
              }
              isDisabled={!isOnline}
              isLoading={isLoading}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <ScrollContent>
        {!clinic &&
          (clinicQuery.isError ? (
            <ErrorState
              error={clinicQuery.error}
              onRetry={clinicQuery.refetch}
            />
          ) : (
            <Skeleton />
          ))}
        {clinic && !selection && (
          <MessageState
            title={t('clinics.noTestTitle')}
            message={t('clinics.noTestMessage')}
          >
            <CallButton phone={clinic.phone} />
          </MessageState>
        )}
        {clinic && selection && (
          <>
            <BookingTimeCard
              clinic={clinic}
              startsAt={startsAt}
              isSubmitting={isLoading}
              onChangeTime={showAllTimes}
            />
            <AttachedResultCard
              childOptions={children}
              selectedChild={selection.child}
              test={selection.test}
              onSelectChild={selectChild}
            />
            <BookingFields control={control} />
            <DisclosureCard clinicName={clinic.name} />
          </>
        )}
      </ScrollContent>
      {isSlotTaken && (
        <OtherTimesSheet
          clinicId={clinicId}
          takenSlotId={slotId}
          onSelect={slot => {
            reset();
            navigation.setParams({ slotId: slot.id, startsAt: slot.startsAt });
          }}
          onShowAllTimes={showAllTimes}
          onDismiss={reset}
        />
      )}
      <DiscardSheet
        isDirty={formState.isDirty && !isSuccess}
        isSubmitting={isLoading}
      />
    </Screen>
  );
}
