import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { LinkRow } from '../../../components/common/LinkRow';
import { RowLabel, rowStyles } from '../../../components/common/RowLabel';
import { formatDistrict } from '../../../locales/formats';
import { LANGUAGE_OPTIONS } from '../../../locales/language';
import type { User } from '../../../services/api/types';
import { AccountChoiceRow } from './AccountChoiceRow';
import { Section } from './Section';

const REGIONS = ['KR', 'other'] as const;

export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isGuardian = user.role === 'guardian';
  return (
    <Section title={t('accountSection')}>
      <Card isList>
        <View accessible style={rowStyles.row}>
          <RowLabel
            icon="account-outline"
            description={user.email}
            label={
              user.clinic
                ? t('role.coordinator', { clinic: user.clinic.name })
                : t('role.guardian')
            }
          />
        </View>
        <Divider />
        <AccountChoiceRow
          fieldName="language"
          icon="translate"
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={user.language}
        />
        {isGuardian && (
          <>
            <Divider />
            <AccountChoiceRow
              fieldName="region"
              icon="earth"
              label={t('region.label')}
              message={t('region.message')}
              options={REGIONS.map(value => ({
                value,
                label: t(`region.${value}`),
              }))}
              value={user.region}
            />
          </>
        )}
        {isGuardian && user.region === 'KR' && (
          <>
            <Divider />
            <LinkRow
              icon="map-marker-outline"
              label={t('district.label')}
              description={
                user.district
                  ? formatDistrict(user.district)
                  : t('district.notSet')
              }
              onPress={() => navigation.navigate('DistrictPicker')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
