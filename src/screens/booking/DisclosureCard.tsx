import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { spacing } from '../../styles/tokens';

const TERMS = [
  { name: 'data', icon: 'file-document-outline' },
  { name: 'purpose', icon: 'hospital-building' },
  { name: 'period', icon: 'timer-sand' },
] as const;

/** What the clinic receives, why, and for how long. */
export function DisclosureCard({
  clinicName,
}: {
  clinicName: string;
}): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('disclosure.title', { clinic: clinicName })}
      </AppText>
      {TERMS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.term}>
          <Icon name={icon} size={20} />
          <View style={layoutStyles.fill}>
            <AppText variant="captionStrong">
              {t(`disclosure.${name}.label`)}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t(`disclosure.${name}.text`)}
            </AppText>
          </View>
        </View>
      ))}
      <Divider />
      <AppText variant="caption" isSecondary>
        {t('disclosure.refusal')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: spacing.md },
});
