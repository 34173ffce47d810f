// Every movement of money is a row here, and no row ever changes.
import type { LedgerKind, LedgerLine } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { HoldRecord, LedgerRow } from '../../database/models/money';
import type { TripRow } from '../../database/models/trips';
import type { Dated } from '../../utils/dated';
import type { Context } from '../context';

type Entry = Pick<LedgerRow, 'tripId' | 'kind' | 'amount'> &
  Partial<Pick<LedgerRow, 'holdId' | 'methodId'>>;

/** A hold is held, charged and released once, however often that is entered. */
export async function enter(ctx: Context, entry: Entry, transaction: Tx) {
  if (entry.amount === 0) return;
  await ctx.db.ledger.bulkCreate([{ ...entry, at: ctx.clock.now() }], {
    ignoreDuplicates: true,
    returning: false,
    transaction,
  });
}

export const holdEntry = (
  { id, tripId, methodId }: HoldRecord,
  kind: LedgerKind,
  amount: number
): Entry => ({ holdId: id, tripId, methodId, kind, amount });

export const entriesOf = (ctx: Context, tripId: string, transaction?: Tx) =>
  ctx.db.ledger.findAll({ where: { tripId }, raw: true, transaction });

const SIGNS: Partial<Record<LedgerKind, number>> = {
  charged: 1,
  collected_cash: 1,
  billed: 1,
  deposited: 1,
  refunded: -1,
};

/** What has been paid and not given back. */
export const netPaid = (entries: Pick<LedgerRow, 'kind' | 'amount'>[]) =>
  entries.reduce(
    (sum, { kind, amount }) => sum + (SIGNS[kind] ?? 0) * amount,
    0
  );

const TIMELINE = `
  select e.kind, e.amount, e.at, (
    select json_build_object('kind', m.kind, 'label', m.label, 'last4', m.last4)
    from payment_methods m where m.id = e.method_id
  ) as method
  from ledger_entries e where e.trip_id = $1 order by e.serial`;

/** Oldest first. */
export const timelineOf = (ctx: Context, tripId: string) =>
  ctx.db.rows<Dated<LedgerLine>>(TIMELINE, [tripId]);

/** A trip counts as refunded once all of it has gone back. */
export async function stateAfterRefund(ctx: Context, trip: TripRow, tx: Tx) {
  const left = netPaid(await entriesOf(ctx, trip.id, tx));
  return left > 0 ? trip.paymentStatus : 'refunded';
}
