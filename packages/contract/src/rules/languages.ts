// The two languages that everything a person reads is written in.

export const LANGS = ['es', 'en'] as const;
export type Lang = (typeof LANGS)[number];
export type Bilingual<T = string> = Record<Lang, T>;
