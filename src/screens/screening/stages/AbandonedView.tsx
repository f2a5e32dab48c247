import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { MessageState } from '../../../components/common/MessageState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import type { AbandonReason } from '../../../domain/screening/state';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CannotFinishCard } from '../components/CannotFinishCard';
import { HomeButton } from '../components/HomeButton';

interface AbandonedViewProps {
  childId: string;
  reason: AbandonReason;
  onRestart(): void;
}

export function AbandonedView({
  childId,
  reason,
  onRestart,
}: AbandonedViewProps): ReactElement {
  const { t } = useTranslation('screening');
  const message = t(`abandoned.${reason}`);
  useAnnouncement(message);
  return (
    <Screen
      header={<ScreenHeader title={t('abandoned.header')} exit="close" />}
      footer={
        <>
          <Button label={t('abandoned.restart')} onPress={onRestart} />
          <HomeButton />
        </>
      }
    >
      <ScrollContent>
        <MessageState title={t('abandoned.title')} message={message} />
        <CannotFinishCard childId={childId} />
      </ScrollContent>
    </Screen>
  );
}
