import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { MessageState } from '../../../components/common/MessageState';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDevice } from '../../../services/device/DeviceContext';

const ICONS = {
  offline: 'wifi-off',
  tooYoung: 'baby-face-outline',
  tooOld: 'school-outline',
  smallScreen: 'cellphone-screenshot',
  displayError: 'alert-outline',
  missingChild: 'account-question-outline',
  permission: 'camera-off-outline',
} as const satisfies Record<string, IconName>;

export type BlockReason = keyof typeof ICONS;

interface BlockedStateProps {
  reason: BlockReason;
  /** A button that offers another way forward. */
  action?: ReactElement;
}

/** The body of a screen that cannot continue, with the reason. */
export function BlockedState({
  reason,
  action,
}: BlockedStateProps): ReactElement {
  const { t } = useTranslation(['screening', 'common']);
  const { system } = useDevice();
  const title = t(`blocked.${reason}.title`);
  useAnnouncement(title);
  return (
    <ScrollContent>
      <MessageState
        icon={ICONS[reason]}
        tone="caution"
        title={title}
        message={t(`blocked.${reason}.message`)}
      >
        {reason === 'permission' ? (
          <Button
            label={t('common:openSettings')}
            icon="cog-outline"
            onPress={() => system.openSettings()}
          />
        ) : (
          action
        )}
      </MessageState>
    </ScrollContent>
  );
}
