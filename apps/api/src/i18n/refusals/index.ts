// Every refusal's code, status and wording.
import type { Bilingual } from '@ohtli/contract';
import { accountRefusals } from './accounts';
import { generalRefusals } from './general';
import { tripRefusals } from './trips';

export const REFUSALS = {
  ...accountRefusals,
  ...generalRefusals,
  ...tripRefusals,
} satisfies Record<string, Bilingual & { status: number }>;

export type RefusalCode = keyof typeof REFUSALS;
