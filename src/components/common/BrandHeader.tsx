import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../shared/redux/hooks';
import { illustrationColors } from '../../styles/colors';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Mascot } from './Mascot';

const BAND_OVERLAP = 40;

interface BrandHeaderProps {
  title: string;
  /** Icon buttons in the `onBand` colour. */
  actions?: ReactNode;
}

/** The teal header of a role's first screen. */
export function BrandHeader({
  title,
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
        <View style={styles.logo}>
          <Mascot size={28} />
        </View>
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
  // The offline banner separates the card from the band.
  const isOnline = useIsOnline();
  return (
    <View style={!isOnline && styles.belowBanner}>
      {isOnline && <View style={styles.bandExtension} />}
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
  belowBanner: { paddingTop: spacing.md },
  logo: {
    padding: 5,
    borderRadius: radius.control,
    backgroundColor: illustrationColors.white,
  },
  overlappingContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
