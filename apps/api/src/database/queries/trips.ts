// Trips as a passenger sees them.
import {
  hasEnded,
  tripSchema,
  tripSummarySchema,
  type Point,
  type Trip,
  type TripStatus,
  type TripSummary,
} from '@ohtli/contract';
import type { Dated } from '../../utils/dated';
import type { Db } from '../connection';
import { columns } from './columns';

const pageOf = (trips: string) => `
  select ${columns('t', Object.keys(tripSummarySchema.shape))}
  from trips t
  where user_id = $1 and status = any($2) and ${trips}
    and serial < coalesce(
      (select serial from trips where id = $3 and user_id = $1),
      case when $3 is null then 9223372036854775807 end)
  order by serial desc limit $4`;

const PAGE = pageOf('true');
// Asked of the index on ended_at, a long history costs nothing.
const UNENDED_PAGE = pageOf('ended_at is null');

export function tripPage(
  db: Db,
  page: {
    userId: string;
    statuses: readonly TripStatus[];
    cursor?: string;
    size: number;
  }
) {
  return db.rows<Dated<TripSummary>>(
    page.statuses.some(hasEnded) ? PAGE : UNENDED_PAGE,
    [page.userId, page.statuses, page.cursor ?? null, page.size]
  );
}

const TRIP = `
  select ${columns('t', Object.keys(tripSchema.omit({ position: true }).shape))}
  from trips t where id = $1`;

export async function tripById(db: Db, id: string) {
  const [trip] = await db.rows<Dated<Omit<Trip, 'position'>>>(TRIP, [id]);
  return trip;
}

const RECENT_DROPOFFS = `
  select dropoff from (
    select distinct on (dropoff->>'address') dropoff, serial
    from (
      select dropoff, serial from trips
      where user_id = $1 order by serial desc limit 40
    ) latest
    order by dropoff->>'address', serial desc
  ) distinct_places
  order by serial desc limit 6`;

export async function recentDropoffs(db: Db, userId: string) {
  const rows = await db.rows<{ dropoff: Point }>(RECENT_DROPOFFS, [userId]);
  return rows.map(({ dropoff }) => dropoff);
}
