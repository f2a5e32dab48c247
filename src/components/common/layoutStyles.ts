import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Keeps content in a centred column on wide screens. */
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** A row whose items move to the next line when large text no longer fits. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
