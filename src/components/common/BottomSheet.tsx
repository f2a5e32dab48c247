import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layoutStyles';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss(): void;
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        // VoiceOver's escape gesture only reaches a native ancestor.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={styles.scrim}
      >
        <Pressable
          role="button"
          aria-label={t('dismissSheet')}
          onPress={onDismiss}
          style={[layoutStyles.grow, { minHeight: insets.top + spacing.xl }]}
        />
        <View
          style={[
            layoutStyles.column,
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.handle} />
          <FormScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            {children}
          </FormScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));
