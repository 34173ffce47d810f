// Operators, their sessions, and what they change or upload.
import type { Operator } from '@ohtli/contract/console';
import type { MultiPolygon } from 'geojson';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { BOOLEAN, DATE, JSONB, TEXT, UUID } = DataTypes;

interface OperatorRow extends Operator {
  /** Null once access has ended. */
  passwordHash: string | null;
}

interface SessionRow {
  tokenHash: string;
  operatorId: string;
  expiresAt: Date;
}

interface AuditRow {
  id: string;
  operatorId: string;
  action: string;
  subjectId: string | null;
  details: object;
  confirmed: boolean;
  at: Date;
}

interface UploadRow {
  id: string;
  boundary: MultiPolygon;
  uploadedAt: Date;
}

export const defineConsoleModels = (sequelize: Sequelize) => ({
  operators: sequelize.define<Stored<OperatorRow>>('operators', {
    id: idColumn(),
    name: TEXT,
    email: TEXT,
    passwordHash: TEXT,
  }),
  operatorSessions: sequelize.define<Stored<SessionRow>>('operator_sessions', {
    tokenHash: { type: TEXT, primaryKey: true },
    operatorId: UUID,
    expiresAt: DATE,
  }),
  auditEntries: sequelize.define<Stored<AuditRow>>('audit_entries', {
    id: idColumn(),
    operatorId: UUID,
    action: TEXT,
    subjectId: UUID,
    details: DataTypes.JSON,
    confirmed: BOOLEAN,
    at: DATE,
  }),
  boundaryUploads: sequelize.define<Stored<UploadRow>>('boundary_uploads', {
    id: idColumn(),
    boundary: JSONB,
    uploadedAt: DATE,
  }),
});
