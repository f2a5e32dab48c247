import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TextField } from '../../components/common/TextField';
import {
  type BookingErrorKey,
  type BookingFormValues,
  countCharacters,
  MAX_NOTE_LENGTH,
} from './bookingFormSchema';

export function BookingFields({
  control,
}: {
  control: Control<BookingFormValues>;
}): ReactElement {
  const { t } = useTranslation('booking');
  const note = useController({ control, name: 'note' });
  const phone = useController({ control, name: 'contactPhone' });
  const sharePhotos = useController({ control, name: 'sharePhotos' }).field;

  function translateError(
    error: { message?: string } | undefined,
  ): string | undefined {
    return error && t(`fieldErrors.${error.message as BookingErrorKey}`);
  }

  return (
    <>
      <Card>
        <TextField
          multiline
          ref={note.field.ref}
          label={t('form.note')}
          placeholder={t('form.notePlaceholder')}
          hint={t('form.characterCount', {
            length: countCharacters(note.field.value),
            maxLength: MAX_NOTE_LENGTH,
          })}
          error={translateError(note.fieldState.error)}
          value={note.field.value}
          onChangeText={note.field.onChange}
        />
        <TextField
          ref={phone.field.ref}
          label={t('form.phone')}
          placeholder={t('form.phonePlaceholder')}
          hint={t('form.phoneHint')}
          error={translateError(phone.fieldState.error)}
          value={phone.field.value}
          onChangeText={phone.field.onChange}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card isList>
        <SwitchRow
          icon="image-outline"
          label={t('form.sharePhotos')}
          description={t('form.sharePhotosHint')}
          isOn={sharePhotos.value}
          onChange={sharePhotos.onChange}
        />
      </Card>
    </>
  );
}
