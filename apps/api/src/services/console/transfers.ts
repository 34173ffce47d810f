// From a bank's file to paid trips, and what is still unpaid.
import { toE164, type Parsed } from '@ohtli/contract';
import { centavosIn } from '@ohtli/contract/console';
import {
  searchDues,
  type DueSearch,
} from '../../database/queries/console/money';
import type { Context } from '../context';
import { assignDeposit, dismissDeposit } from '../payments/deposits';
import { applyStatement, previewStatement } from '../payments/reconciliation';
import { readStatement } from './statements/read-statement';

const statementIn = (
  ctx: Context,
  { file, dateOrder }: Parsed<'applyStatement'>
) => readStatement(file, { now: ctx.clock.now(), dateOrder });

export async function previewFile(
  ctx: Context,
  upload: Parsed<'previewStatement'>
) {
  const statement = statementIn(ctx, upload);
  return {
    ...(await previewStatement(ctx, statement)),
    reaches: statement.reaches,
  };
}

export async function applyFile(
  ctx: Context,
  upload: Parsed<'applyStatement'>
) {
  const statement = statementIn(ctx, upload);
  const { deposits } = await ctx.db.transaction((tx) =>
    applyStatement(ctx, statement, tx)
  );
  const matched = deposits.filter(({ status }) => status === 'matched');
  return {
    matched: matched.length,
    amount: matched.reduce((sum, { amount }) => sum + amount, 0),
    reaches: statement.reaches,
  };
}

export const creditByHand = (ctx: Context, pair: Parsed<'assignDeposit'>) =>
  ctx.db.transaction((tx) => assignDeposit(ctx, pair, tx));

export const setDepositAside = (ctx: Context, id: string) =>
  ctx.db.transaction((tx) => dismissDeposit(ctx, id, tx));

function meaningOf(typed: string): DueSearch {
  const phone = toE164(typed);
  if (phone) return { phone };
  const amount = /^\d{7}$/.test(typed) ? null : centavosIn(typed);
  return amount === null ? { reference: typed } : { amount };
}

export const duesMatching = (ctx: Context, { q, cursor }: Parsed<'findDues'>) =>
  searchDues(ctx.db, { cursor, ...(q && meaningOf(q)) });
