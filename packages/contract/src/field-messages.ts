// Why a field was refused, in the reader's language. Forms and the server
// both parse with this, so they say the same thing.
import type { z } from 'zod';
import type { Bilingual, Lang } from './rules/languages';

/** Options for `.refine()` that carry the rule's own wording. */
export const saying = (es: string, en: string) => ({ params: { es, en } });

const REQUIRED = { es: 'Este dato es obligatorio', en: 'This is required' };
const INVALID = { es: 'Este dato no es válido', en: 'This is not valid' };

function wordingOf(issue: z.core.$ZodRawIssue): Partial<Bilingual> {
  const { input } = issue;
  if (input === undefined || input === null || input === '') return REQUIRED;
  switch (issue.code) {
    case 'custom':
      return issue.params ?? INVALID;
    case 'too_big':
      return issue.origin === 'string'
        ? {
            es: `Usa ${issue.maximum} caracteres como máximo`,
            en: `Use at most ${issue.maximum} characters`,
          }
        : {
            es: `El máximo es ${issue.maximum}`,
            en: `The maximum is ${issue.maximum}`,
          };
    case 'too_small':
      return issue.origin === 'string'
        ? {
            es: `Usa al menos ${issue.minimum} caracteres`,
            en: `Use at least ${issue.minimum} characters`,
          }
        : {
            es: `El mínimo es ${issue.minimum}`,
            en: `The minimum is ${issue.minimum}`,
          };
    case 'invalid_value':
      return {
        es: `Elige entre: ${issue.values.join(', ')}`,
        en: `Choose one of: ${issue.values.join(', ')}`,
      };
    case 'invalid_format':
      return issue.format === 'email'
        ? { es: 'Escribe un correo válido', en: 'Enter a valid email' }
        : INVALID;
    default:
      return INVALID;
  }
}

/** Parse options: `schema.safeParse(value, inLanguage('es'))`. */
export const inLanguage = (language: Lang) => ({
  error: (issue: z.core.$ZodRawIssue) =>
    wordingOf(issue)[language] ?? INVALID[language],
});
