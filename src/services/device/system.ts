export interface DeviceLocale {
  /** ISO 639 code of the preferred language. */
  languageCode: string;
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** IANA name. */
  timeZone: string;
}

export interface SystemService {
  getLocale(): DeviceLocale;
  getAppVersion(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
