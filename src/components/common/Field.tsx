import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { CaptionIcon } from './CaptionIcon';
import { layoutStyles } from './layoutStyles';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
}

/** A control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={useFieldStyles().field}>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" isSecondary>
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  const color = useTheme().colors.danger.foreground;
  useAnnouncement(message);
  return (
    <View role="alert" style={useFieldStyles().error}>
      <CaptionIcon name="alert-circle-outline" size={18} color={color} />
      <AppText variant="caption" color={color} style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.xs },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalidBox: { borderColor: colors.danger.foreground },
}));
