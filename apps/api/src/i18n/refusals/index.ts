// Every refusal's code, status and wording.
import type { Bilingual } from '@ohtli/contract';
import { accountRefusals } from './accounts';
import { generalRefusals } from './general';
import { paymentRefusals } from './payments';
import { tripRefusals } from './trips';

export const REFUSALS = {
  ...accountRefusals,
  ...generalRefusals,
  ...paymentRefusals,
  ...tripRefusals,
} satisfies Record<string, Bilingual & { status: number }>;

export type RefusalCode = keyof typeof REFUSALS;
