import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { FormScrollView } from '../../components/common/FormScrollView';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Screen } from '../../components/common/Screen';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface AuthLayoutProps {
  /** Shown above the title. */
  brand: ReactNode;
  title: string;
  subtitle: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** An introduction on the page colour above a white panel that holds the form. */
export function AuthLayout({
  brand,
  title,
  subtitle,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: insets.top }} />} footer={footer}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <FormScrollView contentContainerStyle={layoutStyles.grow}>
        <View style={[layoutStyles.column, styles.introduction]}>
          {brand}
          <AppText
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          {subtitle}
        </View>
        <View style={styles.panel}>
          <View style={[layoutStyles.column, styles.form]}>{children}</View>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: {
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.md },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  form: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
}));
