// What Emergency does. None of it waits for the network.
import { EMERGENCY_NUMBER } from '@ohtli/contract';
import { raiseEmergency } from '../api/emergency';
import { usePhoneApps } from './usePhoneApps';
import { useScreens } from './useScreens';

export function useEmergency(tripId: string): () => void {
  const screens = useScreens();
  const { dial } = usePhoneApps();
  return () => {
    // Before the dialer, which may send the app to the background.
    raiseEmergency(tripId);
    dial(EMERGENCY_NUMBER);
    screens.navigate('Emergency', { tripId });
  };
}
