// A page speaks its browser's language: Spanish, unless it prefers English.
import { LANGS, type Bilingual, type Lang } from '@ohtli/contract';

export const language: Lang =
  navigator.languages
    .map((tag) => LANGS.find((known) => known === tag.split('-')[0]))
    .find(Boolean) ?? 'es';

/** A page's words. English must have everything that Spanish has. */
export const inPageLanguage = <Words>(
  words: Bilingual<NoInfer<Words>> & { es: Words }
): Words => words[language];
