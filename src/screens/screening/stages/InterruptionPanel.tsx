import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { Interruption } from '../../../domain/screening/state';
import { CameraPanel } from '../camera/CameraPanel';

interface InterruptionPanelProps {
  interruption: Interruption;
  onRetry(): void;
}

export function InterruptionPanel({
  interruption,
  onRetry,
}: InterruptionPanelProps): ReactElement {
  const { t } = useTranslation(['screening', 'common']);
  const canRetry =
    interruption === 'analyzerFailure' || interruption === 'cameraError';
  return (
    <CameraPanel
      title={t(`interruption.${interruption}.title`)}
      hint={t(`interruption.${interruption}.message`)}
      speech={interruption === 'background' ? null : t('prompt.stale.title')}
    >
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        message={t('position.pauseNote')}
      />
      {canRetry && (
        <Button label={t('common:tryAgain')} icon="refresh" onPress={onRetry} />
      )}
    </CameraPanel>
  );
}
