import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import type { PauseReason } from '../../../domain/screening/state';

const CAUSES = {
  tooClose: 'distance',
  tooFar: 'distance',
  wrongEye: 'cover',
  noCover: 'cover',
  unclear: 'face',
  noFace: 'face',
  multipleFaces: 'face',
  stale: 'connection',
  offline: 'connection',
  analyzerFailure: 'connection',
  background: 'device',
  cameraError: 'device',
} as const satisfies Record<PauseReason, string>;

/** Keeps the cause in view after the live prompt has moved on. */
export function PauseNotice({ reason }: { reason: PauseReason }): ReactElement {
  const { t } = useTranslation('screening');
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={t(`position.pauseCause.${CAUSES[reason]}`)}
      message={t('position.pauseNote')}
    />
  );
}
