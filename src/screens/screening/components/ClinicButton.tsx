import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { useUser } from '../../../shared/redux/hooks';

/** Opens Hospital List. Renders nothing outside Korea, where no clinic is listed. */
export function ClinicButton({
  childId,
}: {
  childId: string;
}): ReactElement | null {
  const { t } = useTranslation('screening');
  const navigation = useNavigation();
  if (useUser()?.region !== 'KR') {
    return null;
  }
  return (
    <Button
      label={t('findClinic')}
      variant="outline"
      icon="hospital-building"
      onPress={() => navigation.navigate('HospitalList', { childId })}
    />
  );
}
