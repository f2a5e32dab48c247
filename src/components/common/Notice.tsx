import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { CaptionIcon } from './CaptionIcon';
import type { IconName } from './Icon';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Announces the message, for a notice that appears in response to an action. */
  isAlert?: boolean;
  /** Shown under the message, such as a button. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  isAlert = false,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().colors[tone];
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <CaptionIcon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="captionStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: 2 },
});
