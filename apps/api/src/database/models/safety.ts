// Share links, alerts and each passenger's safety choices.
import type {
  AlertKind,
  LinkOrigin,
  Pose,
  SafetyChoices,
  Whereabouts,
} from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { ARRAY, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

/** The columns of a trip that serve safety, and that her app isn't sent. */
export interface TripSafeguards {
  wrongPins: number;
  checkInDueAt: Date | null;
  arrivalDueAt: Date | null;
  finalPosition: (Pose & Whereabouts) | null;
}

export const tripSafetyColumns = () => ({
  boardingPin: TEXT,
  wrongPins: INTEGER,
  sharedAt: DATE,
  checkIn: TEXT,
  checkInAt: DATE,
  checkInDueAt: DATE,
  allWellAt: DATE,
  emergencyAt: DATE,
  arrivedSafelyAt: DATE,
  arrivalDueAt: DATE,
  finalPosition: JSONB,
});

export interface LinkRow {
  id: string;
  tripId: string;
  tokenHash: string;
  origin: LinkOrigin;
  contactId: string | null;
  sentTo: string | null;
  createdAt: Date;
  openedAt: Date | null;
  /** Null until the trip ends. */
  expiresAt: Date | null;
  revoked: boolean;
}
export type LinkRecord = Stored<LinkRow, 'revoked'>;

export interface AlertRow {
  id: string;
  tripId: string;
  kind: AlertKind;
  raisedAt: Date;
  passengerPosition: Whereabouts | null;
  resolvedAt: Date | null;
  resolvedBy: string | null;
  resolution: string | null;
}

export const defineSafetyModels = (sequelize: Sequelize) => ({
  safetyChoices: sequelize.define<Stored<SafetyChoices & { userId: string }>>(
    'safety_choices',
    {
      userId: { type: UUID, primaryKey: true },
      boardingPin: BOOLEAN,
      autoShare: TEXT,
      autoShareContactIds: ARRAY(UUID),
    }
  ),
  shareLinks: sequelize.define<LinkRecord>('share_links', {
    id: idColumn(),
    tripId: UUID,
    tokenHash: TEXT,
    origin: TEXT,
    contactId: UUID,
    sentTo: TEXT,
    createdAt: DATE,
    openedAt: DATE,
    expiresAt: DATE,
    revoked: BOOLEAN,
  }),
  safetyAlerts: sequelize.define<Stored<AlertRow>>('safety_alerts', {
    id: idColumn(),
    tripId: UUID,
    kind: TEXT,
    raisedAt: DATE,
    passengerPosition: JSONB,
    resolvedAt: DATE,
    resolvedBy: TEXT,
    resolution: TEXT,
  }),
});
