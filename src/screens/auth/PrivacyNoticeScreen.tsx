import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';

const SECTIONS = [
  { key: 'personalData', icon: 'account-outline' },
  { key: 'healthData', icon: 'eye-outline' },
  { key: 'photos', icon: 'camera-outline' },
  { key: 'sharing', icon: 'hospital-building' },
  { key: 'rights', icon: 'shield-check-outline' },
] as const;

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'privacy' });
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScrollContent>
        <AppText variant="bodyStrong">{t('summary')}</AppText>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key}>
            <View style={layoutStyles.row}>
              <Icon name={icon} />
              <AppText
                role="heading"
                variant="heading"
                style={layoutStyles.fill}
              >
                {t(`${key}.title`)}
              </AppText>
            </View>
            <AppText isSecondary>{t(`${key}.body`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
