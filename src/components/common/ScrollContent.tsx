import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../styles/tokens';
import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layoutStyles';

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?(): PromiseLike<unknown>;
  /** Full-width content above the column, such as a `BandOverlap`. */
  top?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a screen: a padded column with a gap between its children. */
export function ScrollContent({
  onRefresh,
  top,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <FormScrollView
      contentContainerStyle={layoutStyles.grow}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {top}
      <View style={[layoutStyles.column, styles.content]}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
