// Saying no to a caller, in her language.
import {
  inLanguage,
  type Bilingual,
  type Lang,
  type RefusalBody,
} from '@ohtli/contract';
import type { z } from 'zod';
import { REFUSALS, type RefusalCode } from '../i18n/refusals';

interface Particulars {
  /** The field at fault. It gets the refusal's own message. */
  field?: string;
  fields?: Bilingual<Record<string, string>>;
  /** Fill the `{blanks}` of the message. */
  values?: Record<string, string | number>;
  /** Sent beside `code` and `message`. */
  details?: Record<string, unknown>;
  retryAfterS?: number;
}

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly particulars: Particulars = {}
  ) {
    super(code);
    this.status = REFUSALS[code].status;
  }

  toBody(language: Lang): RefusalBody {
    const { field, fields, values, details, retryAfterS } = this.particulars;
    const message = REFUSALS[this.code][language].replace(
      /{(\w+)}/g,
      (_, blank: string) => String(values?.[blank])
    );
    return {
      code: this.code,
      message,
      fields: field ? { [field]: message } : fields?.[language],
      retryAfterS,
      ...details,
    };
  }
}

export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === null || thing === undefined) throw new Refusal('not_found');
  return thing;
}

/** Parses a value, or refuses it, naming each wrong field. */
export function checked<Value>(
  schema: z.ZodType<Value>,
  value: unknown
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const messagesIn = (language: Lang) => {
    const issues = schema.safeParse(value, inLanguage(language)).error?.issues;
    const messages: Record<string, string> = {};
    for (const issue of issues ?? [])
      messages[issue.path.join('.')] ??= issue.message;
    return messages;
  };
  const fields = { es: messagesIn('es'), en: messagesIn('en') };
  throw new Refusal('invalid_input', {
    fields,
    values: { fields: Object.keys(fields.en).join(', ') },
  });
}
