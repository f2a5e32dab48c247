import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { Field } from '../../../components/common/Field';
import { Notice } from '../../../components/common/Notice';
import { PillTabs } from '../../../components/common/PillTabs';
import { ISO_DATE_FORMAT } from '../../../locales/formats';
import { LANGUAGE_OPTIONS, resolveLanguage } from '../../../locales/language';
import type { CompletedTest } from '../../../services/api/completedTest';
import { useShareReportMutation } from '../../../services/api/testResultsApi';
import { useIsOnline } from '../../../shared/redux/hooks';

interface ReportSheetProps {
  test: CompletedTest;
  isVisible: boolean;
  onDismiss(): void;
}

export function ReportSheet({
  test,
  isVisible,
  onDismiss,
}: ReportSheetProps): ReactElement {
  const { t, i18n } = useTranslation('result', { keyPrefix: 'report' });
  const isOnline = useIsOnline();
  const [language, setLanguage] = useState(resolveLanguage(i18n.language));
  const [shareReport, { isLoading, error, reset }] = useShareReportMutation();

  function handleDismiss(): void {
    reset();
    onDismiss();
  }

  async function handleShare(): Promise<void> {
    const date = moment(test.finishedAt).format(ISO_DATE_FORMAT);
    const fileName = `chorong-report-${date}-${language}.pdf`;
    const response = await shareReport({ testId: test.id, language, fileName });
    // iOS presents the share sheet from this modal, so the modal stays until it closes.
    if (!response.error) {
      handleDismiss();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      onDismiss={handleDismiss}
      footer={
        <>
          {!isOnline && (
            <Notice tone="neutral" icon="wifi-off" message={t('offline')} />
          )}
          <ErrorNotice error={error} />
          <Button
            icon="file-pdf-box"
            label={t('confirm')}
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={handleShare}
          />
        </>
      }
    >
      <AppText isSecondary>{t('message')}</AppText>
      <Field label={t('language')}>
        <PillTabs
          isOnSurface
          tabs={LANGUAGE_OPTIONS}
          selectedValue={language}
          onSelect={setLanguage}
        />
      </Field>
    </BottomSheet>
  );
}
