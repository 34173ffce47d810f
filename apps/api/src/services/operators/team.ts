// Giving and ending access to the console.
import type { Parsed } from '@ohtli/contract';
import { Op } from 'sequelize';
import type { Db } from '../../database/connection';
import { found, Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { digestOf, randomPassword } from './passwords';

const WITH_ACCESS = { passwordHash: { [Op.ne]: null } };

export const currentTeam = (ctx: Context) =>
  ctx.db.operators.findAll({
    attributes: ['id', 'name', 'email'],
    where: WITH_ACCESS,
    order: ['name'],
    raw: true,
  });

const SET_PASSWORD = `
  insert into operators (id, name, email, password_hash)
  values (gen_random_uuid(), $1, $2, $3)
  on conflict (email) do update set name = $1, password_hash = $3
  returning id`;

/** Whatever password the e-mail had stops working, and so do its sessions. */
function setPassword(
  db: Db,
  { name, email }: Parsed<'addOperator'>,
  digest: string | null
) {
  return db.transaction(async (transaction) => {
    const [saved] = await db.rows<{ id: string }>(
      SET_PASSWORD,
      [name, email, digest],
      transaction
    );
    const { id } = found(saved);
    await db.operatorSessions.destroy({
      where: { operatorId: id },
      transaction,
    });
    return { id, name, email };
  });
}

export async function grantAccess(db: Db, details: Parsed<'addOperator'>) {
  const password = randomPassword();
  const operator = await setPassword(db, details, await digestOf(password));
  return { ...operator, password };
}

/** No operator may reset another's password, and so act under that name. */
export async function inviteOperator(
  ctx: Context,
  details: Parsed<'addOperator'>
) {
  const where = { email: details.email, ...WITH_ACCESS };
  if (await ctx.db.operators.findOne({ where })) {
    throw new Refusal('operator_exists', { field: 'email' });
  }
  return grantAccess(ctx.db, details);
}

export async function endAccess(ctx: Context, callerId: string, id: string) {
  if (id === callerId) throw new Refusal('own_access');
  await setPassword(ctx.db, found(await ctx.db.operators.findByPk(id)), null);
}
