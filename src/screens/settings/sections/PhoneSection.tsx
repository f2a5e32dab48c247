import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { LinkRow } from '../../../components/common/LinkRow';
import { Notice } from '../../../components/common/Notice';
import { NoticeButton } from '../../../components/common/NoticeButton';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useDevice } from '../../../services/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  notificationsSwitched,
  requestNotificationPermission,
} from '../../../shared/redux/notificationsSlice';
import { Section } from './Section';

export function PhoneSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'calibration']);
  const { system } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isEnabled, permission } = useAppSelector(
    state => state.notifications,
  );
  const isScreenMeasured = useAppSelector(
    state => state.calibration.screen !== null,
  );

  function handleSwitch(isOn: boolean): void {
    dispatch(notificationsSwitched(isOn));
    dispatch(requestNotificationPermission());
  }

  return (
    <Section title={t('phoneSection')}>
      {isEnabled && permission === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t('notifications.deniedTitle')}
          message={t('notifications.denied')}
        >
          <NoticeButton
            tone="warning"
            label={t('common:openSettings')}
            onPress={system.openSettings}
          />
        </Notice>
      )}
      <Card isList>
        <SwitchRow
          icon="bell-outline"
          label={t('notifications.label')}
          description={t('notifications.description')}
          // Until the system has been asked, no reminder can arrive.
          isOn={isEnabled && permission !== 'undetermined'}
          onChange={handleSwitch}
        />
        <Divider />
        <LinkRow
          icon="credit-card-outline"
          label={t('calibration:screen.title')}
          description={t(
            isScreenMeasured
              ? 'calibration.screenMeasured'
              : 'calibration.screenHint',
          )}
          onPress={() => navigation.navigate('ScreenCalibration')}
        />
      </Card>
    </Section>
  );
}
