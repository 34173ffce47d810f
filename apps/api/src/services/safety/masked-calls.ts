// Whom the operator's phone exchange should connect a caller to.
import { isMexicanPhone, toE164 } from '@ohtli/contract';
import type { Context } from '../context';

// With two live trips, she most likely wants the car that she is waiting for.
const OTHER_PARTY = `
  select phone from (
    select d.phone, t.in_progress_at, t.driver_assigned_at
    from users u join trips t on t.user_id = u.id
    join drivers d on d.id = t.driver_id
    where u.phone = any($1) and t.ended_at is null
    union all
    select u.phone, t.in_progress_at, t.driver_assigned_at
    from drivers d join trips t on t.driver_id = d.id
    join users u on u.id = t.user_id
    where d.phone = any($1) and t.ended_at is null
  ) parties
  order by in_progress_at is not null, driver_assigned_at desc limit 1`;

// An exchange sends bare digits, so a visitor's number comes with no plus.
const readingsOf = (digits: string) =>
  [digits, `+${digits}`].flatMap((spelling) => toE164(spelling) ?? []);

const asDialledInMexico = (phone: string) =>
  isMexicanPhone(phone) ? phone.slice('+52'.length) : phone.replace('+', '00');

/** The digits to dial, or none unless the caller is on a trip with a driver. */
export async function numberToConnect(
  ctx: Context,
  { caller, called }: { caller: string; called: string }
): Promise<string> {
  if (!readingsOf(called).includes(ctx.settings.RELAY_PHONE)) return '';
  const [other] = await ctx.db.rows<{ phone: string | null }>(OTHER_PARTY, [
    readingsOf(caller),
  ]);
  return other?.phone ? asDialledInMexico(other.phone) : '';
}
