import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';

export function HomeButton(): ReactElement {
  const { t } = useTranslation('screening');
  const navigation = useNavigation();
  return (
    <Button
      label={t('backToHome')}
      variant="text"
      onPress={() => navigation.navigate('Home', undefined, { pop: true })}
    />
  );
}
