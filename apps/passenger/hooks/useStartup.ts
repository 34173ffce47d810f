// Connects the services and restores what the phone kept, behind the splash.
import * as SplashScreen from 'expo-splash-screen';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { connectServices } from '../api/client';
import { watchReachability } from '../api/reachability';
import { restoreSession } from '../api/session';
import type { AppServices } from '../services';
import { currentLanguage } from '../store/language';
import { withoutPersonalData } from '../utils/crash-report';

void SplashScreen.preventAutoHideAsync();

export function useStartup(services: AppServices): boolean {
  const [started, setStarted] = useState(false);

  useEffect(() => {
    async function start() {
      // If the phone's storage fails, she can still sign in afresh.
      await restoreSession().catch((error: unknown) =>
        services.crashes.report(withoutPersonalData(error))
      );
      await i18next.changeLanguage(currentLanguage());
      setStarted(true);
      SplashScreen.hide();
    }
    connectServices(services);
    void start();
    return watchReachability(services.backend);
  }, [services]);

  return started;
}
