import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { LinkRow } from '../../../components/common/LinkRow';
import { ISO_DATE_FORMAT } from '../../../locales/formats';
import { useShareExportMutation } from '../../../services/api/privacyApi';
import { spacing } from '../../../styles/tokens';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const [shareExport, { isLoading, isError, error }] = useShareExportMutation();
  return (
    <View style={isError && styles.withError}>
      <LinkRow
        icon="download-outline"
        label={t('label')}
        description={t(isLoading ? 'preparing' : 'description')}
        isDisabled={isLoading}
        onPress={() =>
          shareExport({
            fileName: `chorong-data-${moment().format(ISO_DATE_FORMAT)}.json`,
          })
        }
      />
      <ErrorNotice error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ withError: { paddingBottom: spacing.md } });
