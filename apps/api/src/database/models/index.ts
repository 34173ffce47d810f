// Every model, defined on one connection.
import type { Sequelize } from 'sequelize';
import { defineAccountModels } from './accounts';
import { defineCityModels } from './cities';
import { defineConsoleModels } from './console';
import { defineDriverModels } from './drivers';
import { defineMoneyModels } from './money';
import { definePaymentModels } from './payments';
import { defineSafetyModels } from './safety';
import { defineSupportModels } from './support';
import { defineTripModels } from './trips';

export const defineModels = (sequelize: Sequelize) => ({
  ...defineAccountModels(sequelize),
  ...defineCityModels(sequelize),
  ...defineConsoleModels(sequelize),
  ...defineDriverModels(sequelize),
  ...defineMoneyModels(sequelize),
  ...definePaymentModels(sequelize),
  ...defineSafetyModels(sequelize),
  ...defineSupportModels(sequelize),
  ...defineTripModels(sequelize),
});

export type Models = ReturnType<typeof defineModels>;
