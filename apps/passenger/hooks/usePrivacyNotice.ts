// Opens the privacy notice, in the app's language.
import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from '../contexts/services';
import { currentLanguage } from '../store/language';

export function usePrivacyNotice(): () => void {
  const { backend } = useServices();
  return () =>
    void openBrowserAsync(`${backend.url}/privacy?lang=${currentLanguage()}`);
}
