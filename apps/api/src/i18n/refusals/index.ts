// Every refusal's code, status and wording.
import type { Bilingual } from '@ohtli/contract';
import { accountRefusals } from './accounts';
import { generalRefusals } from './general';
import { paymentRefusals } from './payments';
import { safetyRefusals } from './safety';
import { tripRefusals } from './trips';

export const REFUSALS = {
  ...accountRefusals,
  ...generalRefusals,
  ...paymentRefusals,
  ...safetyRefusals,
  ...tripRefusals,
} satisfies Record<string, Bilingual & { status: number }>;

export type RefusalCode = keyof typeof REFUSALS;
