import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { badge: 4, control: 12, card: 12, sheet: 20, full: 999 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  answerButton: 68,
  /** Content stops growing at this width, so that tablets keep readable lines. */
  contentMaxWidth: 640,
};

export const fonts = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  headline: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const PRESSED_OPACITY = 0.65;
export const CARD_SHADOW = '0 2px 8px rgba(15, 60, 55, 0.06)';
