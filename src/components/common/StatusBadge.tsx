import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: StatusBadgeProps): ReactElement {
  const { foreground, background } = useTheme().colors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <View style={[styles.bar, { backgroundColor: foreground }]} />
      <AppText
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  bar: { width: 4 },
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
