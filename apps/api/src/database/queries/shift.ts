// A driver's offer or trip, read in one snapshot so that it is never both.
import type { Assignment, TripOffer } from '@ohtli/contract';
import type { Dated } from '../../utils/dated';
import type { Db } from '../connection';
import { columns } from './columns';

type Busy = Dated<
  Omit<Assignment, 'passengerFirstName'> & Pick<TripOffer, 'etaS' | 'expiresAt'>
> & {
  passengerName: string;
  /** Null once the trip is the driver's. */
  offerId: string | null;
};

const TRIP_FIELDS = [
  'id',
  'status',
  'version',
  'leg',
  'pickup',
  'dropoff',
  'scheduledFor',
  'distanceM',
  'durationS',
  'fare',
  'musicPreference',
  'parcelRecipientName',
  'parcelNotes',
];

const SHIFT = `
  select d.online, o.id as "offerId", ${columns('o', ['etaS', 'expiresAt'])},
    ${columns('t', TRIP_FIELDS)},
    t.boarding_pin is not null as "pinRequired",
    t.payment_method->>'kind' as "paymentKind", u.name as "passengerName"
  from drivers d
  left join offers o on o.driver_id = d.id and o.status = 'open'
  left join trips t on t.id = coalesce(o.trip_id,
    (select id from trips where driver_id = d.id and ended_at is null))
  left join users u on u.id = t.user_id
  where d.id = $1`;

export async function shiftRow(db: Db, driverId: string) {
  const [row] = await db.rows<{ online: boolean } & (Busy | { id: null })>(
    SHIFT,
    [driverId]
  );
  return row;
}
