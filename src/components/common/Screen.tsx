import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { layoutStyles } from './layoutStyles';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header: ReactNode;
  /** The main actions, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer's padding for it may go behind the keyboard.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {header}
      <OfflineBanner />
      <View style={layoutStyles.fill}>{children}</View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          { paddingBottom: insets.bottom },
        ]}
      >
        {Boolean(footer) && (
          <View style={[layoutStyles.column, styles.footerContent]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { backgroundColor: colors.surface },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
