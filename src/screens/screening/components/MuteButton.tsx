import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { muteToggled } from '../../../shared/redux/guidanceSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

export function MuteButton({ color }: { color?: string }): ReactElement {
  const { t } = useTranslation('screening');
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector(state => state.guidance.isMuted);
  return (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={t(isMuted ? 'unmute' : 'mute')}
      color={color}
      onPress={() => dispatch(muteToggled())}
    />
  );
}
