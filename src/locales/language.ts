export const LANGUAGES = ['ko', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that its readers can find it. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

/** Maps a device's language code to a supported language. */
export function resolveLanguage(languageCode: string): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}
