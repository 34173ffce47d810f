// Money on its way: holds, dues, bank deposits and the ledger.
import type { Due, LedgerKind } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

/** What has been decided about a hold, and the processor has yet to confirm. */
export type HoldStep = 'capturing' | 'releasing' | 'refunding';

/** One attempt to pay by card or PayPal. */
interface HoldRow {
  id: string;
  /** A quote, or a trip whose debt she is paying. */
  paysFor: string;
  methodId: string;
  /** Null while `open`, and for ever if no trip takes the hold. */
  tripId: string | null;
  amount: number;
  state: 'open' | 'held' | HoldStep | 'captured' | 'released';
  orderId: string | null;
  returnUrl: string;
  approvalUrl: string | null;
  approvalEndsAt: Date | null;
  /** The idempotency key of the step under way. */
  stepKey: string | null;
  stepAmount: number;
  /** When to give up an open hold, or ask again about a step. */
  reviewAt: Date | null;
  /** Who would owe it, if she deleted her account during the capture. */
  phoneHash: string | null;
}
export type HoldRecord = Stored<HoldRow, 'stepAmount'>;

export interface DueRow {
  tripId: string;
  userId: string;
  /** Keeps the debt with the phone of a deleted account. */
  phoneHash: string | null;
  /** What is left to pay. */
  amount: number;
  state: Due['state'] | 'settled';
  reference: string;
  /** A statement that reaches this day should have the transfer. */
  lateOn: string;
  createdAt: Date;
}
export type DueRecord = Stored<DueRow>;

/** Why a deposit waits for a person. */
export const DEPOSIT_DOUBTS = [
  'wrong_amount',
  'unknown_reference',
  'already_paid',
] as const;
export type DepositDoubt = (typeof DEPOSIT_DOUBTS)[number];

export interface DepositRow {
  id: string;
  fingerprint: string;
  /** `2027-01-31`, by the bank's calendar. */
  date: string;
  reference: string | null;
  amount: number;
  description: string;
  status: 'matched' | DepositDoubt | 'assigned' | 'dismissed';
  /** The trip that it paid, or else the one that its reference names. */
  tripId: string | null;
  createdAt: Date;
}

export interface LedgerRow {
  id: string;
  tripId: string | null;
  holdId: string | null;
  methodId: string | null;
  kind: LedgerKind;
  amount: number;
  at: Date;
}

export const defineMoneyModels = (sequelize: Sequelize) => ({
  holds: sequelize.define<HoldRecord>('holds', {
    id: idColumn(),
    paysFor: UUID,
    methodId: UUID,
    tripId: UUID,
    amount: INTEGER,
    state: TEXT,
    orderId: TEXT,
    returnUrl: TEXT,
    approvalUrl: TEXT,
    approvalEndsAt: DATE,
    stepKey: UUID,
    stepAmount: { type: INTEGER, defaultValue: 0 },
    reviewAt: DATE,
    phoneHash: TEXT,
  }),
  dues: sequelize.define<DueRecord>('dues', {
    tripId: { type: UUID, primaryKey: true },
    userId: UUID,
    phoneHash: TEXT,
    amount: INTEGER,
    state: TEXT,
    reference: TEXT,
    lateOn: DATEONLY,
    createdAt: DATE,
  }),
  deposits: sequelize.define<Stored<DepositRow>>('deposits', {
    id: idColumn(),
    fingerprint: TEXT,
    date: DATEONLY,
    reference: TEXT,
    amount: INTEGER,
    description: TEXT,
    status: TEXT,
    tripId: UUID,
    createdAt: DATE,
  }),
  ledger: sequelize.define<Stored<LedgerRow>>('ledger_entries', {
    id: idColumn(),
    tripId: UUID,
    holdId: UUID,
    methodId: UUID,
    kind: TEXT,
    amount: INTEGER,
    at: DATE,
  }),
});
