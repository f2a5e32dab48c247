export interface ToneColors {
  foreground: string;
  background: string;
}

export const lightColors = {
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  tint: '#E4F1EF',
  band: '#0F766E',
  onBand: '#FFFFFF',
  page: '#E9F3F1',
  surface: '#FFFFFF',
  inset: '#F4FAF9',
  text: '#191919',
  textSecondary: '#5B6664',
  border: '#E0E6E5',
  controlBorder: '#83918E',
  disabled: '#E0E6E5',
  banner: '#2B3432',
  onBanner: '#FFFFFF',
  scrim: 'rgba(10, 24, 22, 0.55)',
  rightEye: '#0F766E',
  leftEye: '#4F46E5',
  success: { foreground: '#047857', background: '#E6F8EB' },
  caution: { foreground: '#9A4A00', background: '#FEF2E6' },
  danger: { foreground: '#B91C1C', background: '#FDE8E8' },
  warning: { foreground: '#6B4A00', background: '#FFF2CC' },
  info: { foreground: '#0F766E', background: '#E4F1EF' },
  accent: { foreground: '#4338CA', background: '#E4E5FC' },
  neutral: { foreground: '#4C5654', background: '#EDF1F0' },
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  primary: '#5ED3C4',
  onPrimary: '#06231F',
  tint: '#1B3733',
  band: '#114640',
  onBand: '#FFFFFF',
  page: '#0D1514',
  surface: '#182321',
  inset: '#202E2B',
  text: '#EEF4F3',
  textSecondary: '#A5B4B1',
  border: '#2C3A37',
  controlBorder: '#71827E',
  disabled: '#2C3A37',
  banner: '#3A4745',
  onBanner: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
  rightEye: '#5ED3C4',
  leftEye: '#A5A8FC',
  success: { foreground: '#6EE7B7', background: '#12382B' },
  caution: { foreground: '#FDBA74', background: '#412A12' },
  danger: { foreground: '#FCA5A5', background: '#451D1D' },
  warning: { foreground: '#FDE08A', background: '#3A300F' },
  info: { foreground: '#5ED3C4', background: '#1B3733' },
  accent: { foreground: '#C3C5FD', background: '#2A2B57' },
  neutral: { foreground: '#C2CDCB', background: '#2A3634' },
};

/** The colour roles that pair a foreground with a background. */
export type Tone = {
  [Role in keyof Colors]: Colors[Role] extends ToneColors ? Role : never;
}[keyof Colors];

/** Drawings keep their colours in both colour schemes. */
export const illustrationColors = {
  teal: '#23A2A4',
  darkTeal: '#0B5A54',
  paleTeal: '#D5F0EC',
  yellow: '#FFC53D',
  ink: '#12302D',
  white: '#FFFFFF',
};
