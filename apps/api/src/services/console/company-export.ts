// A month of a company's trips, as the CSV that its expense platform reads.
import { decimalPesos, ivaIn, spacedPhone, type Parsed } from '@ohtli/contract';
import { stringify } from 'csv-stringify/sync';
import {
  billedTrips,
  type BilledTrip,
} from '../../database/queries/console/money';
import type { Context } from '../context';
import { companyById } from './companies';

const netOf = ({ billed, refunded }: BilledTrip) => billed - refunded;
const ifRidden = (trip: BilledTrip, measure: number) =>
  trip.status === 'completed' ? measure : 0;

const COLUMNS: Record<string, (trip: BilledTrip) => string | number | null> = {
  trip_id: ({ id }) => id,
  ended_at: ({ ended }) => ended,
  employee: ({ passengerName }) => passengerName,
  // A spreadsheet takes a leading + for a formula, and bare digits for a number.
  phone: ({ passengerPhone: phone }) => phone && spacedPhone(phone).slice(1),
  city: ({ cityName }) => cityName,
  vehicle_type: ({ vehicleLabel }) => vehicleLabel,
  pickup: ({ pickup }) => pickup.address,
  dropoff: ({ dropoff }) => dropoff.address,
  status: ({ status }) => status,
  distance_km: (trip) => ifRidden(trip, trip.distanceM / 1000),
  co2_offset_kg: (trip) => ifRidden(trip, trip.co2OffsetKg),
  billed_mxn: ({ billed }) => decimalPesos(billed),
  refunded_mxn: ({ refunded }) => decimalPesos(refunded),
  total_mxn: (trip) => decimalPesos(netOf(trip)),
  iva_included_mxn: (trip) => decimalPesos(ivaIn(netOf(trip))),
};

// A spreadsheet set to split on one of these would start a new cell after it,
// and run a formula there.
const OTHER_SEPARATORS = /[;\t\r\n]/g;

export async function monthOfTrips(
  ctx: Context,
  { id, month }: Parsed<'exportCompanyTrips'>
) {
  const { name } = await companyById(ctx, id);
  const rows = (await billedTrips(ctx.db, id, month)).map((trip) =>
    Object.values(COLUMNS).map((cellOf) => cellOf(trip))
  );
  const csv = stringify([Object.keys(COLUMNS), ...rows], {
    // Without it, Excel garbles accents.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { string: (text) => text.replace(OTHER_SEPARATORS, ' ').trim() },
  });
  return { fileName: `Ohtli ${name} ${month}.csv`, csv };
}
