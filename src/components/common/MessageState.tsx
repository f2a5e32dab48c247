import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '../../styles/colors';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Mascot } from './Mascot';

/** Below this window height the picture shrinks, so that the buttons stay in view. */
const MIN_HEIGHT_FOR_FULL_PICTURE = 700;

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
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_PICTURE;
  const size = isShort ? 108 : 168;
  return (
    <View style={styles.container}>
      <View style={[styles.outerCircle, { width: size, height: size }]}>
        {icon ? (
          <View
            style={[
              styles.innerCircle,
              { padding: size / 5, backgroundColor: background },
            ]}
          >
            <Icon name={icon} size={size / 3} color={foreground} />
          </View>
        ) : (
          <Mascot size={(size * 2) / 3} coveredSide="left" />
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
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  innerCircle: { borderRadius: radius.full },
  text: { alignSelf: 'stretch' },
  actions: { gap: spacing.sm, marginTop: spacing.lg, maxWidth: '100%' },
}));
