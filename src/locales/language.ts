export const LANGUAGES = ['ko', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Maps a device's language code to a supported language. */
export function resolveLanguage(languageCode: string): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}
