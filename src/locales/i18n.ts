import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/ko';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Importing a locale makes it moment's default. Display text uses `localizeMoment` instead.
moment.locale('en');

i18next.use(initReactI18next).init({
  resources: { en: { ...en }, ko: { ...ko } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
