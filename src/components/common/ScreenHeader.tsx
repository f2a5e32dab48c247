import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** The control that leaves the screen. */
  exit?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onExit?(): void;
  action?: ReactNode;
  /** Shown under the title row, such as a stepper. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  exit = 'back',
  onExit,
  action,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused && (
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
      )}
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {exit !== 'none' && (
            <IconButton
              icon={exit === 'back' ? 'chevron-left' : 'close'}
              label={t(exit)}
              onPress={onExit ?? navigation.goBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  title: { flex: 1, marginVertical: spacing.sm },
}));
