// The rules for single fields, declared once for forms and the server.
import { z } from 'zod';
import { saying } from '../field-messages';
import { LIMITS } from '../rules/limits';
import { toE164 } from '../rules/phone';

export const idField = z.uuid().toLowerCase();
export const instantField = z.iso.datetime({ offset: true });
export const centavosField = z.int().min(0).max(100_000_000);

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const textField = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE.test(text),
      saying(
        'Contiene caracteres que no podemos guardar',
        'This holds characters that we cannot store'
      )
    );

export const nameField = textField(LIMITS.nameLength).min(1);
export const noteField = textField(LIMITS.noteLength);
export const emailField = textField(254).toLowerCase().pipe(z.email());

export const phoneField = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const phone = toE164(typed);
    if (phone) return phone;
    context.issues.push({
      code: 'custom',
      input: typed,
      ...saying(
        'Escribe los 10 dígitos del celular, o + y el código de país',
        'Enter all 10 digits, or + and the country code'
      ),
    });
    return z.NEVER;
  });

/** A text that may be left out. Left blank, it becomes null. */
export const blankable = <Output>(field: z.ZodType<Output, string>) =>
  z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable())
    .optional();

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

/** A number that arrives as text in a query string. */
export const queryNumber = (field: z.ZodType<number, number>) =>
  z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(field);

export const latLngSchema = z.object({ lat: latitude, lng: longitude });
export const latLngQuery = z.object({
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
});

export const pointSchema = latLngSchema.extend({
  address: textField(LIMITS.addressLength).min(1),
});
export type Point = z.infer<typeof pointSchema>;

export const noInput = z.object({});
export const byId = z.object({ id: idField });
export const noReply = z.null();
