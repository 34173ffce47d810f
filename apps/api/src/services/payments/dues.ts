// What is left to pay after a trip. It stands alone, and joins no other fare.
// A due changes only under its trip's lock.
import { addSeconds, DAY_S, LIMITS, type Due } from '@ohtli/contract';
import { Op } from 'sequelize';
import type { Tx } from '../../database/connection';
import type { DueRecord, DueRow } from '../../database/models/money';
import type { TripRow } from '../../database/models/trips';
import type { Rider } from '../../database/queries/callers';
import { columns } from '../../database/queries/columns';
import { Refusal } from '../../errors/refusal';
import type { Dated } from '../../utils/dated';
import { keyedHash } from '../../utils/secrets';
import { newReference } from '../../utils/spei';
import type { Context } from '../context';
import { enter } from './ledger';

type Debtor = Pick<Rider, 'id' | 'phone'>;

const TRANSFER_WAIT_S = 2 * DAY_S;

export const debtorHash = (ctx: Context, phone: string) =>
  keyedHash(ctx.settings.HASH_KEY, `debtor ${phone}`);

/** Her own dues, and those that a deleted account left with her phone. */
export const dueFrom = (ctx: Context, { id, phone }: Debtor) => ({
  [Op.or]: [{ userId: id }, { phoneHash: debtorHash(ctx, phone) }],
});

export async function openDue(
  ctx: Context,
  { id: tripId, userId, utcOffsetMin }: TripRow,
  terms: Pick<DueRow, 'amount' | 'state'> & Partial<Pick<DueRow, 'phoneHash'>>,
  transaction: Tx
) {
  const createdAt = ctx.clock.now();
  const lateOn = addSeconds(createdAt, utcOffsetMin * 60 + TRANSFER_WAIT_S)
    .toISOString()
    .slice(0, 10);
  const due = { ...terms, tripId, userId, lateOn, createdAt };
  // Nothing is inserted if another open due has the reference.
  do {
    await ctx.db.dues.bulkCreate([{ ...due, reference: newReference() }], {
      ignoreDuplicates: true,
      transaction,
    });
  } while (!(await ctx.db.dues.findByPk(tripId, { transaction })));
  if (terms.state !== 'owed') return;
  await enter(ctx, { tripId, kind: 'owed', amount: due.amount }, transaction);
}

export const closeDue = (due: DueRecord, transaction: Tx) =>
  due.update({ state: 'settled', amount: 0, phoneHash: null }, { transaction });

/** Not one that is settled, or that a card is paying at this moment. */
export const isPayable = (due?: DueRow | null): boolean =>
  due?.state === 'expected' || due?.state === 'owed';

export async function payableDue(ctx: Context, tripId: string, tx: Tx) {
  const due = await ctx.db.dues.findByPk(tripId, { transaction: tx });
  if (!due || !isPayable(due)) throw new Refusal('nothing_owed');
  return due;
}

const unsettled = (which: string) => `
  select ${columns('d', ['tripId', 'amount', 'state', 'createdAt', 'reference'])},
    ${columns('t', ['utcOffsetMin'])}
  from dues d join trips t on t.id = d.trip_id
  where d.state <> 'settled' and (${which}) order by d.created_at`;
const OF_TRIP = unsettled('d.trip_id = $1');
const OF_DEBTOR = unsettled('d.user_id = $1 or d.phone_hash = $2');

type Unsettled = Omit<Dated<Due>, 'transfer'> & Pick<DueRow, 'reference'>;

async function listDues(ctx: Context, sql: string, values: string[]) {
  const { TRANSFER_CLABE: clabe, TRANSFER_BENEFICIARY: beneficiary } =
    ctx.settings;
  const dues = await ctx.db.rows<Unsettled>(sql, values);
  return dues.map(({ reference, ...due }) => ({
    ...due,
    transfer: { clabe, beneficiary, reference },
  }));
}

export const dueOfTrip = async (ctx: Context, tripId: string) =>
  (await listDues(ctx, OF_TRIP, [tripId]))[0] ?? null;

export const duesOf = (ctx: Context, { id, phone }: Debtor) =>
  listDues(ctx, OF_DEBTOR, [id, debtorHash(ctx, phone)]);

export async function ensureFewDebts(ctx: Context, debtor: Debtor, tx: Tx) {
  const count = await ctx.db.dues.count({
    where: { ...dueFrom(ctx, debtor), state: 'owed' },
    transaction: tx,
  });
  if (count >= LIMITS.unpaidTrips) {
    throw new Refusal('unpaid_trips', { values: { count } });
  }
}
