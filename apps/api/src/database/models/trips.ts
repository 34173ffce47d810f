// Quotes, trips and each trip's history.
import type { Quote, Trip, TripStatus } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Dated } from '../../utils/dated';
import { tripSafetyColumns, type TripSafeguards } from './safety';
import { idColumn, type Stored } from './table';

const { DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface QuoteRow extends Dated<Omit<Quote, 'etaS'>> {
  polyline: string;
  /** The router's time for empty streets, kept to fit traffic factors. */
  freeFlowS: number;
}
export type QuoteRecord = Stored<QuoteRow>;

export interface TripRow extends Dated<Omit<Trip, 'position'>>, TripSafeguards {
  freeFlowS: number;
  deadlineAt: Date | null;
  dispatchAt: Date | null;
  stalledAt: Date | null;
}
export type TripRecord = Stored<
  TripRow,
  'cancelFee' | 'driverCancellations' | 'wrongPins'
>;

export type TripActor = 'passenger' | 'driver' | 'system' | 'operator';

interface TripEventRow {
  tripId: string;
  version: number;
  status: TripStatus;
  actor: TripActor;
  driverId: string | null;
  note: string | null;
  at: Date;
}

const termColumns = () => ({
  id: idColumn(),
  userId: UUID,
  cityId: UUID,
  vehicleTypeId: UUID,
  vehicleType: JSONB,
  pickup: JSONB,
  dropoff: JSONB,
  scheduledFor: DATE,
  utcOffsetMin: INTEGER,
  polyline: TEXT,
  distanceM: INTEGER,
  durationS: INTEGER,
  freeFlowS: INTEGER,
  tariff: JSONB,
  fare: INTEGER,
  co2OffsetKg: DOUBLE,
});

export const defineTripModels = (sequelize: Sequelize) => ({
  quotes: sequelize.define<QuoteRecord>('quotes', {
    ...termColumns(),
    expiresAt: DATE,
  }),
  trips: sequelize.define<TripRecord>('trips', {
    ...termColumns(),
    ...tripSafetyColumns(),
    quoteId: UUID,
    status: TEXT,
    version: INTEGER,
    deadlineAt: DATE,
    dispatchAt: DATE,
    paymentMethodId: UUID,
    paymentMethod: JSONB,
    paymentStatus: TEXT,
    driverId: UUID,
    driver: JSONB,
    leg: JSONB,
    driverCancellations: INTEGER,
    musicPreference: TEXT,
    parcelRecipientName: TEXT,
    parcelRecipientPhone: TEXT,
    parcelNotes: TEXT,
    rating: INTEGER,
    comment: TEXT,
    cancelReason: TEXT,
    cancelFee: INTEGER,
    requestedAt: DATE,
    searchingAt: DATE,
    driverAssignedAt: DATE,
    driverArrivedAt: DATE,
    inProgressAt: DATE,
    completedAt: DATE,
    endedAt: DATE,
    stalledAt: DATE,
  }),
  tripEvents: sequelize.define<Stored<TripEventRow>>('trip_events', {
    tripId: { type: UUID, primaryKey: true },
    version: { type: INTEGER, primaryKey: true },
    status: TEXT,
    actor: TEXT,
    driverId: UUID,
    note: TEXT,
    at: DATE,
  }),
});
