import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
  /** For tabs on a card instead of the page. */
  isOnSurface?: boolean;
}

export function PillTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
  isOnSurface = false,
}: PillTabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.track, isOnSurface && styles.trackOnSurface]}
    >
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={1.3}
              color={isSelected ? colors.onPrimary : colors.textSecondary}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: 26,
    backgroundColor: colors.surface,
  },
  trackOnSurface: { backgroundColor: colors.page },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: spacing.xs,
    borderRadius: 22,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
