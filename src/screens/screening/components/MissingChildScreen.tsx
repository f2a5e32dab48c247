import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { BlockedState } from './BlockedState';

/** Replaces a screen whose child was deleted on another phone. */
export function MissingChildScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('appName')} exit="close" />}>
      <BlockedState reason="missingChild" />
    </Screen>
  );
}
