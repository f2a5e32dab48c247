import { changeLanguage } from 'i18next';
import { useLayoutEffect } from 'react';

import { resolveLanguage } from '../locales/language';
import { useDevice } from '../services/device/DeviceContext';
import { useUser } from '../shared/redux/hooks';

/** Shows the app in the account's language, or the device's while signed out. */
export function useLanguageSync(): void {
  const { system } = useDevice();
  const language =
    useUser()?.language ?? resolveLanguage(system.getLocale().languageCode);

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [language]);
}
