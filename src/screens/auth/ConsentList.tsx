import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../components/common/ChoiceRow';
import { Divider } from '../../components/common/Divider';
import { FieldError } from '../../components/common/Field';
import { LinkRow } from '../../components/common/LinkRow';
import type { Consents } from './consents';

interface ConsentListProps {
  consents: Consents;
  hasError?: boolean;
  onChange(consents: Consents): void;
}

export function ConsentList({
  consents,
  hasError = false,
  onChange,
}: ConsentListProps): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <View>
      {hasError && <FieldError message={t('consent.required')} />}
      {(['personalData', 'healthData'] as const).map(kind => (
        <ChoiceRow
          key={kind}
          label={t(`consent.${kind}`)}
          isChecked={consents[kind]}
          onPress={() => onChange({ ...consents, [kind]: !consents[kind] })}
        />
      ))}
      <Divider />
      <LinkRow
        icon="shield-lock-outline"
        label={t('consent.readNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </View>
  );
}
