import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

const BAND_OVERLAP = 40;

interface BrandHeaderProps {
  title: string;
  leading?: ReactNode;
  /** Icon buttons in the `onBand` colour. */
  actions?: ReactNode;
}

/** The teal header of a role's first screen. */
export function BrandHeader({
  title,
  leading,
  actions,
}: BrandHeaderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[layoutStyles.column, styles.titleRow]}>
        {leading}
        <AppText
          role="heading"
          variant="title"
          color={colors.onBand}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.fill}
        >
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

/** Continues the band behind its child, the first card of the scrolling content. */
export function BandOverlap({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.bandExtension} />
      <View style={[layoutStyles.column, styles.overlappingContent]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: { backgroundColor: colors.band },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: 'row' },
  bandExtension: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BAND_OVERLAP,
    backgroundColor: colors.band,
  },
  overlappingContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
