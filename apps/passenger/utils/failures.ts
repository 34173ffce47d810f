// What to tell her when a call fails.
import { Refused } from '@ohtli/contract';
import { t } from 'i18next';

/** No reply came, so what was asked may or may not have happened. */
export class Unanswered extends Error {}

export const failureText = (error: unknown): string =>
  error instanceof Refused ? error.message : t('common.unreachable');

export const isRefusal = (error: unknown, code: string): error is Refused =>
  error instanceof Refused && error.code === code;
