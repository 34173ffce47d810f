// Drivers, as their back office publishes them, and the offers made to them.
import type { DriverPublic } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { BOOLEAN, DATE, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

interface DriverRow extends DriverPublic {
  phone: string;
  tokenHash: string | null;
  online: boolean;
  /** Kept from dispatch by an operator. */
  suspended: boolean;
}
export type DriverRecord = Stored<DriverRow, 'online' | 'suspended'>;

interface OfferRow {
  id: string;
  tripId: string;
  driverId: string;
  status: 'open' | 'accepted' | 'declined' | 'lapsed';
  etaS: number;
  createdAt: Date;
  expiresAt: Date;
}
export type OfferRecord = Stored<OfferRow>;

export const defineDriverModels = (sequelize: Sequelize) => ({
  drivers: sequelize.define<DriverRecord>('drivers', {
    id: idColumn(),
    name: TEXT,
    phone: TEXT,
    photoUrl: TEXT,
    rating: DOUBLE,
    vehicleMake: TEXT,
    vehicleColor: TEXT,
    plate: TEXT,
    vehicleTypeId: UUID,
    tokenHash: TEXT,
    online: BOOLEAN,
    suspended: BOOLEAN,
  }),
  offers: sequelize.define<OfferRecord>('offers', {
    id: idColumn(),
    tripId: UUID,
    driverId: UUID,
    status: TEXT,
    etaS: INTEGER,
    createdAt: DATE,
    expiresAt: DATE,
  }),
});
