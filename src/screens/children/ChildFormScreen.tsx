import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { ScreenProps } from '../../routes/routeParams';
import {
  getFieldErrorCode,
  isConnectionError,
} from '../../services/api/apiError';
import {
  useCreateChildMutation,
  useDeleteChildMutation,
  useUpdateChildMutation,
} from '../../services/api/childrenApi';
import { useChild } from '../../shared/redux/hooks';
import { ChildFields } from './ChildFields';
import { childFormSchema, type FieldErrorKey } from './childFormSchema';

export function ChildFormScreen({
  navigation,
  route,
}: ScreenProps<'ChildForm'>): ReactElement {
  const { t } = useTranslation(['children', 'common']);
  const isEditing = route.params !== undefined;
  const child = useChild(route.params?.childId);
  // A new child's id is fixed before the first request, so a retry cannot add a second child.
  const [id] = useState(() => route.params?.childId ?? generateUuid());
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const [createChild, creation] = useCreateChildMutation();
  const [updateChild, update] = useUpdateChildMutation();
  const [deleteChild, deletion] = useDeleteChildMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(childFormSchema),
    defaultValues: {
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      sex: child?.sex ?? null,
      wearsGlasses: child?.wearsGlasses ?? false,
    },
  });
  const saving = isEditing ? update : creation;
  const isFinished = saving.isSuccess || deletion.isSuccess;

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const submitForm = handleSubmit(async values => {
    const saveChild = isEditing ? updateChild : createChild;
    const { error } = await saveChild({ id, ...values });
    for (const field of ['name', 'birthDate'] as const) {
      if (getFieldErrorCode(error, field) !== undefined) {
        setError(field, { message: `${field}Invalid` satisfies FieldErrorKey });
      }
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader title={isEditing ? t('form.editTitle') : t('addChild')} />
      }
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={
              isConnectionError(saving.error)
                ? t('common:tryAgain')
                : t('common:save')
            }
            isLoading={saving.isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <ChildFields control={control} />
        {isEditing && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('form.delete')}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ScrollContent>
      <ConfirmationSheet
        isDestructive
        isVisible={isDeleteSheetOpen && !isFinished}
        title={t('form.deleteTitle', { name: child?.name ?? '' })}
        message={t('form.deleteMessage')}
        confirmLabel={t('form.deleteConfirm')}
        isLoading={deletion.isLoading}
        error={deletion.error}
        onConfirm={() => deleteChild(id)}
        onDismiss={() => setIsDeleteSheetOpen(false)}
      />
      <DiscardSheet
        isDirty={formState.isDirty && !isFinished}
        isSubmitting={saving.isLoading}
      />
    </Screen>
  );
}
