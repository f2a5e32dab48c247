import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ClinicButton } from './ClinicButton';

export function CannotFinishCard({
  childId,
}: {
  childId: string;
}): ReactElement {
  const { t } = useTranslation('screening');
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('cannotFinish.title')}
      </AppText>
      <AppText isSecondary>{t('cannotFinish.message')}</AppText>
      <ClinicButton childId={childId} />
    </Card>
  );
}
