// The system's browser over the app, where she types a card or signs in to PayPal.
import { openAuthSessionAsync } from 'expo-web-browser';
import type { InAppBrowser } from '../device';

export const inAppBrowser = (returnUrl: string): InAppBrowser => ({
  returnUrl,
  async visit(url) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
});
