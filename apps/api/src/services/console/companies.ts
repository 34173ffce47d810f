// Company accounts, and who may charge trips to them.
import type { Parsed } from '@ohtli/contract';
import { locking } from '../../database/connection';
import {
  searchCompanies,
  searchEmployees,
} from '../../database/queries/console/money';
import { found, Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { setEmployer } from '../payments/companies';
import { phoneOrName } from './phone-or-name';

export const companiesMatching = (
  ctx: Context,
  { q, cursor }: Parsed<'findCompanies'>
) => searchCompanies(ctx.db, { name: q, cursor });

export const companyById = async (ctx: Context, id: string) =>
  found((await searchCompanies(ctx.db, { id })).data[0]);

export async function openCompany(ctx: Context, name: string) {
  const createdAt = ctx.clock.now();
  const { id } = await ctx.db.companyAccounts.create({ name, createdAt });
  return { id };
}

export const nameCompany = (
  ctx: Context,
  { id, name }: Parsed<'renameCompany'>
) =>
  ctx.db.transaction(async (transaction) => {
    const company = await ctx.db.companyAccounts.findByPk(id, { transaction });
    await found(company).update({ name }, { transaction });
    await ctx.db.paymentMethods.update(
      { label: name },
      { where: { companyAccountId: id, removedAt: null }, transaction }
    );
  });

export const employeesOf = (
  ctx: Context,
  { q, ...search }: Parsed<'listEmployees'>
) => searchEmployees(ctx.db, { ...search, ...phoneOrName(q) });

export const employByPhone = (
  ctx: Context,
  { id, phone }: Parsed<'linkEmployee'>
) =>
  ctx.db.transaction(async (tx) => {
    const { companyAccounts, users } = ctx.db;
    const company = found(await companyAccounts.findByPk(id, locking(tx)));
    const user = await users.findOne({ where: { phone }, ...locking(tx) });
    if (!user) throw new Refusal('phone_without_account', { field: 'phone' });

    // A mistyped phone must not take someone from another employer.
    if (user.companyAccountId && user.companyAccountId !== id) {
      const other = await companyAccounts.findByPk(user.companyAccountId, {
        transaction: tx,
      });
      const values = { company: found(other).name };
      throw new Refusal('employed_elsewhere', { field: 'phone', values });
    }
    await setEmployer(ctx, user.id, company, tx);
    return { userId: user.id };
  });

export const releaseEmployee = (
  ctx: Context,
  { id, userId }: Parsed<'unlinkEmployee'>
) =>
  ctx.db.transaction(async (tx) => {
    const where = { id: userId, companyAccountId: id };
    found(await ctx.db.users.findOne({ where, ...locking(tx) }));
    await setEmployer(ctx, userId, null, tx);
  });
