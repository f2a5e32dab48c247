import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { AppText } from './AppText';

const AVATAR_TONES = ['warning', 'accent', 'info', 'caution'] as const;

interface AvatarProps {
  /** A UUID. Its last digit selects the colour, so a child keeps it on every screen. */
  id: string;
  name: string;
  size?: number;
}

export function Avatar({ id, name, size = 48 }: AvatarProps): ReactElement {
  const toneIndex = id.charCodeAt(id.length - 1) % AVATAR_TONES.length;
  const { foreground, background } = useTheme().colors[AVATAR_TONES[toneIndex]];
  const [initial] = Array.from(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <AppText variant="heading" color={foreground} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
