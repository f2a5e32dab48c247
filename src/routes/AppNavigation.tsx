import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useLanguageSync } from '../hooks/useLanguageSync';
import { useRefetchTriggers } from '../hooks/useRefetchTriggers';
import { useGetUserQuery } from '../services/api/accountApi';
import { useDevice } from '../services/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { restoreSession } from '../shared/redux/sessionThunks';
import { useTheme } from '../styles/theme';
import { RootNavigator } from './RootNavigator';
import { SessionEffects } from './SessionEffects';

/** Restores the session behind the splash screen, then shows its screens. */
export function AppNavigation({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const { system } = useDevice();
  const { scheme, colors } = useTheme();
  const status = useAppSelector(state => state.session.status);
  useLanguageSync();
  useRefetchTriggers();
  useGetUserQuery(undefined, { skip: status !== 'signedIn' });

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);

  if (status === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      onReady={system.hideSplashScreen}
    >
      <RootNavigator />
      <SessionEffects />
    </NavigationContainer>
  );
}
