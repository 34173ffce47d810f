// Cities and their vehicle types.
import type { CityClock, ServiceCity, VehicleKind } from '@ohtli/contract';
import type { MultiPolygon, Polygon } from 'geojson';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Stored } from './table';

const { ARRAY, BOOLEAN, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

// Metered Mexico City taxis took 2.5 times the router's empty-street minutes.
const FIRST_TRAFFIC_FACTOR = 2.5;

export interface CityRow extends Omit<ServiceCity, keyof CityClock> {
  boundary: Polygon | MultiPolygon;
  active: boolean;
  /** Real over empty-street time, for each local hour from 0 to 23. */
  trafficFactors: number[];
}
export type CityRecord = Stored<CityRow, 'trafficFactors'>;

export const defineCityModels = (sequelize: Sequelize) => ({
  cities: sequelize.define<CityRecord>('cities', {
    id: idColumn(),
    name: TEXT,
    boundary: JSONB,
    timezone: TEXT,
    active: BOOLEAN,
    paymentKinds: ARRAY(TEXT),
    safetyNotice: JSONB,
    trafficFactors: {
      type: ARRAY(DOUBLE),
      defaultValue: Array<number>(24).fill(FIRST_TRAFFIC_FACTOR),
    },
  }),
  vehicleTypes: sequelize.define<Stored<VehicleKind>>('vehicle_types', {
    id: idColumn(),
    cityId: UUID,
    code: TEXT,
    label: TEXT,
    seats: INTEGER,
    baseFare: INTEGER,
    perKm: INTEGER,
    perMin: INTEGER,
    minFare: INTEGER,
    co2PerKm: DOUBLE,
    active: BOOLEAN,
  }),
});
