import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../styles/colors';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Mascot } from './Mascot';

interface MessageStateProps {
  title: string;
  message: string;
  /** Replaces the owl. */
  icon?: IconName;
  tone?: Tone;
  /** Buttons under the message. */
  children?: ReactNode;
}

/** Fills the body of a screen that is empty, blocked or finished. */
export function MessageState({
  title,
  message,
  icon,
  tone = 'info',
  children,
}: MessageStateProps): ReactElement {
  const { foreground, background } = useTheme().colors[tone];
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.outerCircle}>
        {icon ? (
          <View style={[styles.innerCircle, { backgroundColor: background }]}>
            <Icon name={icon} size={56} color={foreground} />
          </View>
        ) : (
          <Mascot size={112} coveredSide="left" />
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText isSecondary align="center" style={styles.text}>
        {message}
      </AppText>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  outerCircle: {
    width: 168,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  innerCircle: { padding: spacing.xxl, borderRadius: radius.full },
  text: { alignSelf: 'stretch' },
  actions: { gap: spacing.sm, marginTop: spacing.lg, maxWidth: '100%' },
}));
