// The app's language: the phone's, until she picks one.
import type { Lang } from '@ohtli/contract';
import { getLocales } from 'expo-localization';
import { keptStore } from './kept';

export const useChosenLanguage = keptStore<{ language: Lang | null }>(
  'language',
  { language: null }
);

export const currentLanguage = (): Lang =>
  useChosenLanguage.getState().language ??
  (getLocales()[0].languageCode === 'es' ? 'es' : 'en');
