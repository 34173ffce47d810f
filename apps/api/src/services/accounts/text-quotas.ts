// Texts cost money, so each account has a cap, and foreign numbers share one.
import { DAY_S, HOUR_S, isMexicanPhone } from '@ohtli/contract';
import type { Quota } from '../quotas';

const FOREIGN_TEXTS: Quota = {
  key: 'foreign texts',
  limit: 100,
  windowS: HOUR_S,
  refusal: 'too_many_foreign_texts',
};

/** What one text to `to` uses, sent for the account that has `accountPhone`. */
export const textQuotas = (accountPhone: string, to: string): Quota[] => [
  {
    key: `texts ${accountPhone}`,
    limit: 50,
    windowS: DAY_S,
    refusal: 'too_many_texts',
  },
  ...(isMexicanPhone(to) ? [] : [FOREIGN_TEXTS]),
];
