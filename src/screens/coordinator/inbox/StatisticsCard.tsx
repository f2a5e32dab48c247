import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles, useTheme } from '../../../styles/theme';

const STATISTICS = ['toAnswerCount', 'todayCount', 'openSlotCount'] as const;

export function StatisticsCard({
  statistics,
}: {
  statistics: Schemas['CoordinatorStatistics'] | undefined;
}): ReactElement {
  const { t } = useTranslation('coordinator');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {STATISTICS.map((name, index) => {
        const count = statistics?.[name];
        const needsAttention = name === 'toAnswerCount' && Boolean(count);
        return (
          <View
            key={name}
            accessible
            style={[styles.statistic, index > 0 && styles.separated]}
          >
            <AppText
              testID={name}
              variant="title"
              maxFontSizeMultiplier={1.5}
              color={
                needsAttention ? colors.caution.foreground : colors.primary
              }
            >
              {count ?? '–'}
            </AppText>
            <AppText
              variant="caption"
              isSecondary
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {t(`inbox.statistics.${name}`)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  statistic: { flex: 1, alignItems: 'center' },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
