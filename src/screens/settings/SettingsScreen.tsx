import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { LinkRow } from '../../components/common/LinkRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { ScreenProps } from '../../routes/routeParams';
import { useDevice } from '../../services/device/DeviceContext';
import { useAppSelector, useUser } from '../../shared/redux/hooks';
import { AccountSection } from './sections/AccountSection';
import { ChildSettingsCard } from './sections/ChildSettingsCard';
import { ExportRow } from './sections/ExportRow';
import { PhoneSection } from './sections/PhoneSection';
import { Section } from './sections/Section';
import { SignOutButton } from './sections/SignOutButton';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation(['settings', 'common', 'auth']);
  const { system } = useDevice();
  const user = useUser();
  const children = useAppSelector(state => state.cache.children) ?? [];
  if (user === null) {
    return null;
  }
  const isGuardian = user.role === 'guardian';
  return (
    <Screen header={<ScreenHeader title={t('common:settings')} />}>
      <ScrollContent>
        <AccountSection user={user} />
        {children.length > 0 && (
          <Section title={t('cycle.section')}>
            {children.map(child => (
              <ChildSettingsCard key={child.id} child={child} />
            ))}
          </Section>
        )}
        {isGuardian && <PhoneSection />}
        <Section title={t('privacySection')}>
          <Card isList>
            <LinkRow
              icon="shield-check-outline"
              label={t('auth:privacy.title')}
              onPress={() => navigation.navigate('PrivacyNotice')}
            />
            <Divider />
            {isGuardian && (
              <>
                <ExportRow />
                <Divider />
              </>
            )}
            <LinkRow
              icon="trash-can-outline"
              label={t('deletion.label')}
              onPress={() => navigation.navigate('DeletionRequest')}
            />
          </Card>
        </Section>
        <Card isList>
          <LinkRow
            icon="script-text-outline"
            label={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
        <SignOutButton user={user} />
        <AppText variant="caption" isSecondary align="center">
          {t('version', { version: system.getAppVersion() })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
