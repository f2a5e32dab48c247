import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import { type TextVariant, typography } from '../../styles/tokens';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Uses the secondary text colour, unless `color` is given. */
  isSecondary?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  isSecondary = false,
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? defaultColor, textAlign: align },
        style,
      ]}
    />
  );
}
