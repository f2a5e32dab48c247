import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../styles/tokens';
import { MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';

/** An icon that stays centred on the first line of the caption beside it, at any font scale. */
export function CaptionIcon(props: ComponentProps<typeof Icon>): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = typography.caption.lineHeight * fontScale;
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
