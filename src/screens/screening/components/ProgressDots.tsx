import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/theme';
import { radius } from '../../../styles/tokens';

interface ProgressDotsProps {
  dotCount: number;
  currentIndex: number;
  label: string;
}

export function ProgressDots({
  dotCount,
  currentIndex,
  label,
}: ProgressDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index <= currentIndex && styles.reached,
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
  current: { width: 22 },
}));
