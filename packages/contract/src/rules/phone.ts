// Every spelling of a phone number leads to one E.164 number.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

// Mexico dropped these prefixes in 2019, but contact lists still hold them.
const RETIRED_PREFIX = /^(?:(?:\+|00)?521|044|045|01)(\d{10})$/;

export function toE164(typed: string): string | null {
  const text = typed.normalize('NFKC');
  if (/[a-z]/i.test(text)) return null;
  const dialled = text.replace(/[^\d+]/g, '').replace(RETIRED_PREFIX, '$1');
  const phone = parsePhoneNumberFromString(dialled, 'MX');
  return phone?.isValid() ? phone.number : null;
}

export const isMexicanPhone = (e164: string): boolean => e164.startsWith('+52');

/** `+52 55 1234 5678` */
export const spacedPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
