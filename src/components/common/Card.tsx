import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { CARD_SHADOW, radius, spacing } from '../../styles/tokens';

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({
  isList = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, isList && styles.list, style]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
}));
