// Fills an empty database with the demo's cities and test logins.
import type { Db, Tx } from '@ohtli/api/database/connection';
import { hasStreets } from '@ohtli/api/maps/coverage';
import type { Context } from '@ohtli/api/services/context';
import { openAccount } from '@ohtli/api/services/accounts/sessions';
import { setEmployer } from '@ohtli/api/services/payments/companies';
import { phoneField } from '@ohtli/contract';
import { DEMO_CITIES } from './cities';
import { TEST_LOGINS } from './logins';
import { seedOperator } from './operator';

/** A demo city is active when the map has its streets. */
export async function fitDemoCitiesToMap(db: Db, transaction: Tx) {
  const cities = await db.cities.findAll({
    where: { name: DEMO_CITIES.map(({ name }) => name) },
    transaction,
  });
  for (const city of cities) {
    const active = await hasStreets(db, city.boundary, transaction);
    await city.update({ active }, { transaction });
  }
}

export async function seedDemo(ctx: Context): Promise<void> {
  const { db } = ctx;
  await db.transaction(async (transaction) => {
    await db.rows('lock table cities in exclusive mode', [], transaction);
    if ((await db.cities.count({ transaction })) > 0) return;

    for (const { vehicleTypes, ...details } of DEMO_CITIES) {
      const city = await db.cities.create(details, { transaction });
      await db.vehicleTypes.bulkCreate(
        vehicleTypes.map((type) => ({ ...type, cityId: city.id })),
        { transaction }
      );
    }
    await fitDemoCitiesToMap(db, transaction);
    for (const { phone, name, company } of TEST_LOGINS) {
      if (!name) continue;
      const user = await openAccount(
        ctx,
        phoneField.parse(phone),
        'es',
        transaction
      );
      await user.update({ name }, { transaction });
      if (!company) continue;
      const employer = await db.companyAccounts.create(
        { name: company, createdAt: user.createdAt },
        { transaction }
      );
      await setEmployer(ctx, user.id, employer, transaction);
    }
  });
  await seedOperator(db);
  await ctx.cities.load();
}
