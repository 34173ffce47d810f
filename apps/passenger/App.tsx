// The whole app. Its entry hands it everything that lies outside it.
import './themes/global.css';
import './translations';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryCache } from './api/cache';
import { Toasts } from './components/Toasts';
import { ServicesContext } from './contexts/services';
import { useStartup } from './hooks/useStartup';
import { CrashNet } from './layout/CrashNet';
import { Root } from './navigation/Root';
import type { AppServices } from './services';

export function OhtliApp({ services }: { services: AppServices }) {
  const started = useStartup(services);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryCache}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <CrashNet crashes={services.crashes}>
              {started && <Root />}
            </CrashNet>
            <Toasts />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
