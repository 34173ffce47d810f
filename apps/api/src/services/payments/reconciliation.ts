// Matches a bank statement to what is due, by reference and amount together.
import { Op } from 'sequelize';
import { locking, type Tx } from '../../database/connection';
import type { DepositDoubt, DueRow } from '../../database/models/money';
import type { Context } from '../context';
import { reviseTrip } from '../trips/locked-trip';
import { creditDeposit } from './deposits';
import { isPayable } from './dues';
import { enter } from './ledger';

export interface ReportedDeposit {
  /** `2027-01-31` */
  date: string;
  reference: string | null;
  /** Centavos. */
  amount: number;
  description?: string;
}

export interface BankStatement {
  deposits: ReportedDeposit[];
  /** The last day that it covers. */
  reaches: string;
}

export interface JudgedDeposit extends Required<ReportedDeposit> {
  /** `repeated` was in an earlier statement, and changes nothing. */
  status: 'matched' | 'repeated' | DepositDoubt;
  tripId: string | null;
}

/**
 * A bank words the same deposit differently in each kind of export, so it is
 * known by its figures. Equal ones in one statement are separate payments.
 */
function withFingerprints<Deposit extends ReportedDeposit>(
  deposits: Deposit[]
) {
  const counts = new Map<string, number>();
  return deposits.map((deposit) => {
    const figures = [deposit.date, deposit.reference, deposit.amount].join(' ');
    const count = (counts.get(figures) ?? 0) + 1;
    counts.set(figures, count);
    return { ...deposit, fingerprint: `${figures} ${count}` };
  });
}

async function duesNamedIn(ctx: Context, deposits: ReportedDeposit[], tx?: Tx) {
  const dues = await ctx.db.dues.findAll({
    where: { reference: deposits.flatMap(({ reference }) => reference ?? []) },
    // A settled due's reference may be given out again: the latest has it.
    order: ['createdAt'],
    raw: true,
    transaction: tx,
  });
  return new Map<string | null, DueRow>(
    dues.map((due) => [due.reference, due])
  );
}

function verdictOn(amount: number, due?: DueRow) {
  if (!due) return 'unknown_reference';
  if (!isPayable(due)) return 'already_paid';
  return due.amount === amount ? 'matched' : 'wrong_amount';
}

function expectedBy(ctx: Context, reaches: string, tx?: Tx) {
  const today = ctx.clock.now().toISOString().slice(0, 10);
  return ctx.db.dues.findAll({
    where: {
      state: 'expected',
      lateOn: { [Op.lte]: reaches < today ? reaches : today },
    },
    transaction: tx,
  });
}

/** What applying the statement would do. It changes nothing. */
export async function previewStatement(
  ctx: Context,
  statement: BankStatement,
  tx?: Tx
) {
  const reported = withFingerprints(statement.deposits);
  const dues = await duesNamedIn(ctx, reported, tx);
  const earlier = await ctx.db.deposits.findAll({
    where: { fingerprint: reported.map(({ fingerprint }) => fingerprint) },
    raw: true,
    transaction: tx,
  });
  const known = new Map(earlier.map((each) => [each.fingerprint, each]));

  const paid = new Set<string>();
  const deposits = reported.map((deposit): JudgedDeposit => {
    const { date, reference, amount, description = '' } = deposit;
    const row = { date, reference, amount, description };
    const before = known.get(deposit.fingerprint);
    if (before) return { ...row, status: 'repeated', tripId: before.tripId };
    const due = dues.get(reference);
    const status = verdictOn(amount, due);
    if (due && status === 'matched') {
      dues.set(reference, { ...due, state: 'settled' });
      paid.add(due.tripId);
    }
    return { ...row, status, tripId: due?.tripId ?? null };
  });
  const lateTripIds = (await expectedBy(ctx, statement.reaches, tx))
    .map(({ tripId }) => tripId)
    .filter((tripId) => !paid.has(tripId));
  return { deposits, lateTripIds };
}

async function markLate(ctx: Context, tripId: string, transaction: Tx) {
  const trip = await ctx.db.trips.findByPk(tripId, locking(transaction));
  const due = await ctx.db.dues.findByPk(tripId, { transaction });
  if (!trip || due?.state !== 'expected') return;
  await due.update({ state: 'owed' }, { transaction });
  await enter(ctx, { tripId, kind: 'owed', amount: due.amount }, transaction);
  await reviseTrip(ctx, trip, {}, transaction);
}

/** Each deposit counts once, however many statements report it. */
export async function applyStatement(
  ctx: Context,
  statement: BankStatement,
  tx: Tx
) {
  await ctx.db.rows(
    `select pg_advisory_xact_lock(hashtext('ohtli statements'))`,
    [],
    tx
  );
  // With their trips locked, no card pays these dues while they are judged.
  const named = await duesNamedIn(ctx, statement.deposits, tx);
  await ctx.db.trips.findAll({
    attributes: ['id'],
    where: { id: [...named.values()].map(({ tripId }) => tripId) },
    ...locking(tx),
  });

  const result = await previewStatement(ctx, statement, tx);
  const createdAt = ctx.clock.now();
  const fresh = withFingerprints(result.deposits).flatMap(
    ({ status, ...deposit }) =>
      status === 'repeated' ? [] : { ...deposit, status, createdAt }
  );
  await ctx.db.deposits.bulkCreate(fresh, {
    transaction: tx,
    returning: false,
  });
  for (const { status, tripId, amount } of fresh) {
    if (status !== 'matched' || !tripId) continue;
    await creditDeposit(ctx, { tripId, amount }, tx);
  }
  for (const tripId of result.lateTripIds) await markLate(ctx, tripId, tx);
  return result;
}
