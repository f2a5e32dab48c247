import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';

/** A line of secondary text after a small icon. */
export function IconCaption({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={layoutStyles.row}>
      <Icon name={icon} size={16} color={colors.textSecondary} />
      <AppText variant="caption" isSecondary style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}
