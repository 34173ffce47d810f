// One search box takes a person's phone or part of a name.
import { toE164 } from '@ohtli/contract';

export function phoneOrName(typed?: string | null) {
  const phone = typed && toE164(typed);
  return phone ? { phone } : { name: typed };
}
