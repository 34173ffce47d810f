// The ways a passenger can pay.
import type { PayMethod, ProcessedKind } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { DATE, TEXT, UUID } = DataTypes;

export interface PayMethodRow extends PayMethod {
  userId: string;
  processorToken: string | null;
  /** Who is billed, on a corporate method. */
  companyAccountId: string | null;
  createdAt: Date;
  /** Past trips still point at a method that she removed. */
  removedAt: Date | null;
}
export type PayMethodRecord = Stored<PayMethodRow>;

/** A card or PayPal account that she has begun to add. */
export type SetupRecord = Stored<{
  id: string;
  userId: string;
  kind: ProcessedKind;
  /** Null when the processor won't save methods for this merchant. */
  setupToken: string | null;
  returnUrl: string;
  expiresAt: Date;
}>;

export type CompanyRecord = Stored<{
  id: string;
  name: string;
  createdAt: Date;
}>;

export const definePaymentModels = (sequelize: Sequelize) => ({
  paymentMethods: sequelize.define<PayMethodRecord>('payment_methods', {
    id: idColumn(),
    userId: UUID,
    kind: TEXT,
    processorToken: TEXT,
    companyAccountId: UUID,
    label: TEXT,
    last4: TEXT,
    createdAt: DATE,
    removedAt: DATE,
  }),
  paymentSetups: sequelize.define<SetupRecord>('payment_setups', {
    id: idColumn(),
    userId: UUID,
    kind: TEXT,
    setupToken: TEXT,
    returnUrl: TEXT,
    expiresAt: DATE,
  }),
  companyAccounts: sequelize.define<CompanyRecord>('company_accounts', {
    id: idColumn(),
    name: TEXT,
    createdAt: DATE,
  }),
});
