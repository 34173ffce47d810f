// A page speaks the language that its link names, or else its browser's: Spanish,
// unless that prefers English.
import { LANGS, type Bilingual, type Lang } from '@ohtli/contract';

const asked = new URLSearchParams(location.search).getAll('lang');

export const language: Lang =
  [...asked, ...navigator.languages]
    .map((tag) => LANGS.find((known) => known === tag.split('-')[0]))
    .find(Boolean) ?? 'es';

/** A page's words. English must have everything that Spanish has. */
export const inPageLanguage = <Words>(
  words: Bilingual<NoInfer<Words>> & { es: Words }
): Words => words[language];
