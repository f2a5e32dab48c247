import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { NoticeButton } from '../../../components/common/NoticeButton';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  requestNotificationPermission,
  selectCanRequestPermission,
} from '../../../shared/redux/notificationsSlice';

/**
 * Explains reminders until the permission has been answered. The system's prompt
 * opens on a tap or on leaving the screen, so it never covers the result.
 */
export function ReminderPrompt(): ReactElement | null {
  const { t } = useTranslation('reminders', { keyPrefix: 'prompt' });
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canRequestPermission = useAppSelector(selectCanRequestPermission);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(requestNotificationPermission());
      }),
    [dispatch, navigation],
  );

  if (!canRequestPermission) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="bell-outline"
      title={t('title')}
      message={t('message')}
    >
      <NoticeButton
        tone="accent"
        label={t('confirm')}
        onPress={() => dispatch(requestNotificationPermission())}
      />
    </Notice>
  );
}
