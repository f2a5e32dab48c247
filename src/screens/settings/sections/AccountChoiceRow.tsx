import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { ChoiceRow } from '../../../components/common/ChoiceRow';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import type { IconName } from '../../../components/common/Icon';
import { LinkRow } from '../../../components/common/LinkRow';
import { useUpdateUserMutation } from '../../../services/api/accountApi';
import type { User } from '../../../services/api/types';

interface AccountChoiceRowProps<FieldName extends 'language' | 'region'> {
  fieldName: FieldName;
  icon: IconName;
  label: string;
  /** Shown in the sheet, above the options. */
  message?: string;
  options: { value: User[FieldName]; label: string }[];
  value: User[FieldName];
}

/** A row whose sheet saves one field of the account. */
export function AccountChoiceRow<FieldName extends 'language' | 'region'>({
  fieldName,
  icon,
  label,
  message,
  options,
  value,
}: AccountChoiceRowProps<FieldName>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [updateUser, { isLoading, originalArgs, error, reset }] =
    useUpdateUserMutation();
  const checkedValue = isLoading ? originalArgs?.[fieldName] : value;

  function closeSheet(): void {
    setIsSheetOpen(false);
    reset();
  }

  async function handleSelect(selectedValue: User[FieldName]): Promise<void> {
    const response = await updateUser({ [fieldName]: selectedValue });
    if (!response.error) {
      closeSheet();
    }
  }

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        description={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isVisible={isSheetOpen} title={label} onDismiss={closeSheet}>
        {message !== undefined && <AppText isSecondary>{message}</AppText>}
        <View role="radiogroup" aria-label={label}>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              role="radio"
              label={option.label}
              isChecked={option.value === checkedValue}
              isDisabled={isLoading}
              onPress={() => handleSelect(option.value)}
            />
          ))}
        </View>
        <ErrorNotice error={error} />
      </BottomSheet>
    </>
  );
}
