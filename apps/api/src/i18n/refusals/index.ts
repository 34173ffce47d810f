// Every refusal's code, status and wording.
import type { Bilingual } from '@ohtli/contract';
import { accountRefusals } from './accounts';
import { consoleRefusals } from './console';
import { generalRefusals } from './general';
import { paymentRefusals } from './payments';
import { safetyRefusals } from './safety';
import { supportRefusals } from './support';
import { tripRefusals } from './trips';
import { uploadRefusals } from './uploads';

export const REFUSALS = {
  ...accountRefusals,
  ...consoleRefusals,
  ...generalRefusals,
  ...paymentRefusals,
  ...safetyRefusals,
  ...supportRefusals,
  ...tripRefusals,
  ...uploadRefusals,
} satisfies Record<string, Bilingual & { status: number }>;

export type RefusalCode = keyof typeof REFUSALS;
