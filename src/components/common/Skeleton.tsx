import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';

/** Placeholder cards for a screen whose first response has not arrived. */
export function Skeleton({
  cardCount = 2,
}: {
  cardCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={layoutStyles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.longLine]} />
              <View style={[styles.shape, styles.shortLine]} />
            </View>
          </View>
          <View style={[styles.shape, styles.block]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radius.control, backgroundColor: colors.page },
  avatar: { width: 48, height: 48, borderRadius: radius.full },
  longLine: { width: '60%', height: 16 },
  shortLine: { width: '35%', height: 12 },
  block: { height: 52 },
}));
