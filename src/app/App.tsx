import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/useServices';
import { i18n } from '@/shared/i18n/i18n';
import { createAppStore } from '@/store/createAppStore';
import { startApp } from '@/store/startApp';

import { AppShell } from './AppShell';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AppShell />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
