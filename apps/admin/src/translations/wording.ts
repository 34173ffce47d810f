// Each text is written once, as [Spanish, English], so neither can be missing.

export interface Wording {
  [key: string]: [es: string, en: string] | Wording;
}

export type InOneLanguage<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string[]
    ? string
    : InOneLanguage<Texts[Key]>;
};

export const side = (texts: Wording, index: 0 | 1): object =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [
      key,
      Array.isArray(text) ? text[index] : side(text, index),
    ])
  );
