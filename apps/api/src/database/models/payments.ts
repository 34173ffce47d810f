// The ways a passenger can pay.
import type { PayMethod } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { DATE, TEXT, UUID } = DataTypes;

interface PayMethodRow extends PayMethod {
  userId: string;
  processorToken: string | null;
  createdAt: Date;
  /** Past trips still point at a method that she removed. */
  removedAt: Date | null;
}
export type PayMethodRecord = Stored<PayMethodRow>;

export const definePaymentModels = (sequelize: Sequelize) => ({
  paymentMethods: sequelize.define<PayMethodRecord>('payment_methods', {
    id: idColumn(),
    userId: UUID,
    kind: TEXT,
    processorToken: TEXT,
    label: TEXT,
    last4: TEXT,
    createdAt: DATE,
    removedAt: DATE,
  }),
});
