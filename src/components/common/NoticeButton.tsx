import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface NoticeButtonProps {
  /** The tone of the enclosing `Notice`. */
  tone: Tone;
  label: string;
  onPress(): void;
}

/** The last child of a `Notice`. Its touch target extends into the notice's padding. */
export function NoticeButton({
  tone,
  label,
  onPress,
}: NoticeButtonProps): ReactElement {
  const color = useTheme().colors[tone].foreground;
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
