import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

import { useDevice } from '../services/device/DeviceContext';

/** Returns a function that dials a number, or shows it on a device without a dialler. */
export function useDialer(): (phone: string) => Promise<void> {
  const { t } = useTranslation('booking');
  const { system } = useDevice();
  return phone =>
    system
      .dialPhoneNumber(phone)
      .catch(() =>
        Alert.alert(t('cannotCallTitle'), t('cannotCallMessage', { phone })),
      );
}
