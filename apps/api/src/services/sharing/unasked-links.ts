// Links that go out with no tap of hers: to the contacts that she chose
// beforehand, and to a parcel's recipient.
import { isParcel, sharesAtHour, type LinkOrigin } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import { localHour } from '../../utils/zones';
import { contactsOf } from '../accounts/contacts';
import { textQuotas } from '../accounts/text-quotas';
import type { Context } from '../context';
import { fitsQuotas } from '../quotas';
import type { Consequence } from '../trips/consequence';
import { textLink, withoutLink, type Addressee } from './texted-links';

/** Past her cap the text is left out, since the trip must still move on. */
async function textWithinCap(
  ctx: Context,
  trip: TripRecord,
  link: { origin: LinkOrigin; to: Addressee },
  tx: Tx
) {
  const user = await ctx.db.users.findByPk(trip.userId, { transaction: tx });
  const quotas = textQuotas(user?.phone ?? trip.userId, link.to.phone);
  if (await fitsQuotas(ctx, quotas, tx)) await textLink(ctx, trip, link, tx);
}

/** At the first assignment, so it needs nothing more of the driver. */
export const shareAutomatically: Consequence = async (ctx, trip, move, tx) => {
  const isFirst = move.to === 'driver_assigned' && !trip.driverCancellations;
  if (!isFirst || isParcel(trip)) return;
  const choices = await ctx.db.safetyChoices.findByPk(trip.userId, {
    transaction: tx,
  });
  if (!choices) return;
  const hour = localHour(
    ctx.cities.byId(trip.cityId).timezone,
    ctx.clock.now()
  );
  if (!sharesAtHour(choices.autoShare, hour)) return;

  const chosen = (await contactsOf(ctx, trip.userId, tx)).filter(({ id }) =>
    choices.autoShareContactIds.includes(id)
  );
  for (const to of await withoutLink(ctx, trip.id, chosen, tx))
    await textWithinCap(ctx, trip, { origin: 'automatic', to }, tx);
};

export const tellParcelRecipient: Consequence = async (ctx, trip, move, tx) => {
  const { parcelRecipientName: name, parcelRecipientPhone: phone } = trip;
  if (move.to !== 'in_progress' || !name || !phone) return;
  await textWithinCap(
    ctx,
    trip,
    { origin: 'recipient', to: { name, phone } },
    tx
  );
};
