// Passengers, their emergency contacts and their saved places.
import type { Contact, Lang, Music, SavedPlace } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface UserRow {
  id: string;
  /** Null once the account is deleted. */
  phone: string | null;
  name: string;
  email: string | null;
  defaultPaymentMethodId: string | null;
  musicPreference: Music | null;
  language: Lang;
  companyAccountId: string | null;
  tokenHash: string | null;
  createdAt: Date;
  deletedAt: Date | null;
}
export type UserRecord = Stored<UserRow, 'name'>;

interface SignInCodeRow {
  phoneHash: string;
  codeHash: string;
  tries: number;
  expiresAt: Date;
}

export type ContactRecord = Stored<
  Contact & { userId: string; createdAt: Date }
>;

type SavedPlaceRecord = Stored<SavedPlace & { userId: string }>;

export const defineAccountModels = (sequelize: Sequelize) => ({
  users: sequelize.define<UserRecord>('users', {
    id: idColumn(),
    phone: TEXT,
    name: { type: TEXT, defaultValue: '' },
    email: TEXT,
    defaultPaymentMethodId: UUID,
    musicPreference: TEXT,
    language: TEXT,
    companyAccountId: UUID,
    tokenHash: TEXT,
    createdAt: DATE,
    deletedAt: DATE,
  }),
  signInCodes: sequelize.define<Stored<SignInCodeRow>>('sign_in_codes', {
    phoneHash: { type: TEXT, primaryKey: true },
    codeHash: TEXT,
    tries: INTEGER,
    expiresAt: DATE,
  }),
  contacts: sequelize.define<ContactRecord>('emergency_contacts', {
    id: idColumn(),
    userId: UUID,
    name: TEXT,
    phone: TEXT,
    createdAt: DATE,
  }),
  savedPlaces: sequelize.define<SavedPlaceRecord>('saved_places', {
    id: idColumn(),
    userId: UUID,
    kind: TEXT,
    name: TEXT,
    point: JSONB,
  }),
});
