import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Direction, getOptotypePath } from '../../../domain/optotype';
import { optotypeColors } from '../../../styles/screeningColors';

interface OptotypeProps {
  direction: Direction;
  sizePt: number;
}

/** The label omits the direction, since a screen reader would tell it to the child. */
export const Optotype = memo(function OptotypeComponent({
  direction,
  sizePt,
}: OptotypeProps): ReactElement {
  const { t } = useTranslation('screening');
  // Layout rounds a view's size. Without a viewBox, that cannot scale the path.
  const canvasSize = Math.ceil(sizePt) + 1;
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={t('run.symbol')}
      testID={`optotype-${direction}`}
    >
      <Svg width={canvasSize} height={canvasSize}>
        <Path
          d={getOptotypePath(direction, sizePt)}
          fill={optotypeColors.symbol}
        />
      </Svg>
    </View>
  );
});
