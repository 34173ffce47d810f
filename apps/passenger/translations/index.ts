// Sets up i18next, and types its keys.
import type { Bilingual, Lang } from '@ohtli/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as subjects from './subjects';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Name in keyof typeof subjects]: (typeof subjects)[Name]['es'];
      };
    };
  }
}

export const LANGUAGE_NAMES: Bilingual = { es: 'Español', en: 'English' };

const textsIn = (language: Lang) => ({
  translation: Object.fromEntries(
    Object.entries(subjects).map(([name, texts]) => [name, texts[language]])
  ),
});

void i18next.use(initReactI18next).init({
  lng: 'es',
  resources: { es: textsIn('es'), en: textsIn('en') },
  // React shows every value as text already.
  interpolation: { escapeValue: false },
});
