import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../shared/redux/hooks';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="wifi-off" size={18} color={colors.onBanner} />
      <View style={[layoutStyles.wrappingRow, layoutStyles.fill, styles.text]}>
        <AppText
          variant="captionStrong"
          color={colors.onBanner}
          maxFontSizeMultiplier={1.4}
        >
          {t('offline.title')}
        </AppText>
        <AppText
          variant="caption"
          color={colors.onBanner}
          maxFontSizeMultiplier={1.4}
          style={layoutStyles.shrink}
        >
          {t('offline.detail')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.banner,
  },
  text: { rowGap: 0 },
}));
