import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useDevice } from '../../services/device/DeviceContext';
import { createThemedStyles } from '../../styles/theme';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { ScrollContent } from './ScrollContent';

/** Replaces the app after a render error. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDevice();

  // An error in the first render leaves the splash screen on top.
  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  return (
    <SafeAreaView style={useStyles().screen}>
      <ScrollContent>
        <MessageState
          title={t('recovery.title')}
          message={t('recovery.message')}
        >
          <Button
            label={t('recovery.restart')}
            icon="refresh"
            onPress={() => resetErrorBoundary()}
          />
        </MessageState>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
