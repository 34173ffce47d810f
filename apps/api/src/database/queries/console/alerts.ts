// Alerts, open and resolved.
import type { Parsed } from '@ohtli/contract';
import { listedAlertSchema, type ListedAlert } from '@ohtli/contract/console';
import type { Dated } from '../../../utils/dated';
import type { Db } from '../../connection';
import { columns } from '../columns';
import { readPage, type Listing } from './listing';

const ALERTS: Listing = {
  select: `
    select ${columns('a', Object.keys(listedAlertSchema.shape))}
    from safety_alerts a`,
  table: 'safety_alerts a',
  order: ['a.raised_at', 'a.id'],
  direction: 'desc',
};

// A trip can change drivers, and an alert belongs to the one who had it then.
const DRIVER_AT_THE_TIME = `
  select driver_id from trip_events
  where trip_id = a.trip_id and at <= a.raised_at order by version desc limit 1`;

// Narrows the search to trips that an index finds.
const TRIPS_TAKEN_BY = `
  select trip_id from offers where status = 'accepted' and driver_id =`;

export const searchAlerts = (db: Db, search: Parsed<'findAlerts'>) =>
  readPage<Dated<ListedAlert>>(
    db,
    ALERTS,
    [
      ['a.trip_id = ?', search.tripId],
      [`a.trip_id in (${TRIPS_TAKEN_BY} ?)`, search.driverId],
      [`(${DRIVER_AT_THE_TIME}) = ?`, search.driverId],
    ],
    search
  );
