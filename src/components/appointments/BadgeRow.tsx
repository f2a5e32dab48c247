import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layoutStyles } from '../common/layoutStyles';

/** The width that the text needs beside the badge, at a font scale of 1. */
const MIN_TEXT_WIDTH = 130;

interface BadgeRowProps {
  badge: ReactNode;
  children: ReactNode;
}

/** Lines of text with a badge at their end. With large text, the badge moves below them. */
export function BadgeRow({ badge, children }: BadgeRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[layoutStyles.wrappingRow, layoutStyles.grow, layoutStyles.shrink]}
    >
      <View
        style={[
          layoutStyles.grow,
          layoutStyles.shrink,
          { flexBasis: MIN_TEXT_WIDTH * fontScale },
        ]}
      >
        {children}
      </View>
      {badge}
    </View>
  );
}
