// Starts i18next in the session's language, and keeps it there.
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useOperatorSession } from '../store/session';
import { alertTexts } from './alerts';
import { cityTexts } from './cities';
import { commonTexts } from './common';
import { moneyTexts } from './money';
import { rideTexts } from './rides';
import { supportTexts } from './support';
import { teamTexts } from './team';
import { side, type InOneLanguage } from './wording';

const texts = {
  ...alertTexts,
  ...cityTexts,
  ...commonTexts,
  ...moneyTexts,
  ...rideTexts,
  ...supportTexts,
  ...teamTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof texts> };
  }
}

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  lng: useOperatorSession.getState().language,
  resources: {
    es: { translation: side(texts, 0) },
    en: { translation: side(texts, 1) },
  },
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

useOperatorSession.subscribe(({ language }) =>
  i18next.changeLanguage(language)
);
