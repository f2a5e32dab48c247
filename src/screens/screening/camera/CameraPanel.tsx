import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { useSpokenGuidance } from '../useSpokenGuidance';

interface CameraPanelProps {
  /** Shown large, announced and spoken. */
  title: string;
  hint: string;
  /** Replaces `title` in spoken guidance. Null speaks nothing. */
  speech?: string | null;
  /** Turns the title green. */
  isReady?: boolean;
  /** Shown beside the title. */
  readout?: ReactNode;
  children?: ReactNode;
}

/** The guidance under the live camera image. */
export function CameraPanel({
  title,
  hint,
  speech = title,
  isReady = false,
  readout,
  children,
}: CameraPanelProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  useSpokenGuidance(speech);
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.content]}>
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <AppText
              role="heading"
              variant="headline"
              color={isReady ? colors.success.foreground : undefined}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            <AppText isSecondary>{hint}</AppText>
          </View>
          {readout}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    maxHeight: '65%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
}));
