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

/**
 * Each urgent purpose has its own allowance, which no other text can use up,
 * and which holds for foreign numbers too.
 */
export const urgentTextQuotas = (
  accountPhone: string,
  purpose: 'emergency' | 'check-in'
): Quota[] => [
  {
    key: `${purpose} texts ${accountPhone}`,
    limit: 30,
    windowS: DAY_S,
    refusal: 'too_many_texts',
  },
];
