import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { MuteButton } from '../components/MuteButton';
import { OwlMessage } from '../components/OwlMessage';

interface RestViewProps {
  onContinue(): void;
  onExit(): void;
}

export function RestView({ onContinue, onExit }: RestViewProps): ReactElement {
  const { t } = useTranslation('screening');
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('rest.header')}
          exit="close"
          onExit={onExit}
          action={<MuteButton />}
        />
      }
      footer={<Button label={t('rest.next')} onPress={onContinue} />}
    >
      <ScrollContent>
        <OwlMessage
          title={t('rest.title')}
          message={t('rest.message')}
          speech={t('rest.speech')}
          coveredSide="right"
        />
      </ScrollContent>
    </Screen>
  );
}
