// Dues, companies and what companies are billed.
import type { Point, TripStatus } from '@ohtli/contract';
import type {
  ListedCompany,
  ListedDue,
  PassengerTag,
} from '@ohtli/contract/console';
import type { Dated } from '../../../utils/dated';
import type { Db } from '../../connection';
import { columns } from '../columns';
import { holding, readPage, type Listing } from './listing';
import { PASSENGER_TAG } from './trips';

const DUES: Listing = {
  select: `
    select d.trip_id as id, ${PASSENGER_TAG},
      ${columns('d', ['reference', 'amount', 'state', 'createdAt'])}
    from dues d join users u on u.id = d.user_id`,
  table: '(select trip_id as id, trip_id, created_at from dues) d',
  order: ['d.created_at', 'd.trip_id'],
  direction: 'desc',
};

export interface DueSearch {
  phone?: string;
  reference?: string;
  amount?: number;
  cursor?: string;
}

export const searchDues = (db: Db, search: DueSearch) =>
  readPage<Dated<ListedDue>>(
    db,
    DUES,
    [
      `d.state <> 'settled'`,
      ['u.phone = ?', search.phone],
      ['d.reference = ?', search.reference],
      ['d.amount = ?::numeric', search.amount],
    ],
    search
  );

const COMPANIES: Listing = {
  select: `
    select c.id, c.name, c.created_at as "createdAt",
      (select count(*)::int from users where company_account_id = c.id) as employees
    from company_accounts c`,
  table: 'company_accounts c',
  order: ['search_key(c.name)', 'c.id'],
  direction: 'asc',
};

interface NameSearch {
  id?: string;
  name?: string | null;
  phone?: string;
  cursor?: string;
}

export const searchCompanies = (db: Db, search: NameSearch) =>
  readPage<Dated<ListedCompany>>(
    db,
    COMPANIES,
    [['c.id = ?', search.id], holding('c.name', search.name)],
    search
  );

const EMPLOYEES: Listing = {
  select: `select u.id, ${PASSENGER_TAG} from users u`,
  table: 'users u',
  order: ['search_key(u.name)', 'u.id'],
  direction: 'asc',
};

export const searchEmployees = (db: Db, search: NameSearch & { id: string }) =>
  readPage<PassengerTag & { id: string }>(
    db,
    EMPLOYEES,
    [
      ['u.company_account_id = ?', search.id],
      ['u.phone = ?', search.phone],
      holding('u.name', search.name),
    ],
    search
  );

export interface BilledTrip extends PassengerTag {
  id: string;
  status: TripStatus;
  /** `2027-01-31 18:05`, in its city. */
  ended: string;
  cityName: string;
  vehicleLabel: string;
  pickup: Point;
  dropoff: Point;
  distanceM: number;
  co2OffsetKg: number;
  billed: number;
  refunded: number;
}

const BILLED_TRIPS = `
  select ${columns('t', ['id', 'status', 'pickup', 'dropoff', 'distanceM', 'co2OffsetKg'])},
    ${PASSENGER_TAG}, c.name as "cityName", money.billed, money.refunded,
    t.vehicle_type->>'label' as "vehicleLabel",
    to_char(t.ended_at at time zone c.timezone, 'YYYY-MM-DD HH24:MI') as ended
  from payment_methods m
  join users u on u.id = m.user_id
  join trips t on t.user_id = m.user_id and t.payment_method_id = m.id
  join cities c on c.id = t.city_id,
  lateral (
    select sum(amount) filter (where kind = 'billed')::int as billed,
      coalesce(sum(amount) filter (where kind = 'refunded'), 0)::int as refunded
    from ledger_entries where trip_id = t.id
  ) money
  where m.company_account_id = $1 and money.billed > 0
    -- The month in any time zone, for the index, and then in the trip's own.
    and t.ended_at between $2::date - 1 and $2::date + 32
    and date_trunc('month', t.ended_at at time zone c.timezone) = $2::date
  order by t.ended_at`;

export const billedTrips = (db: Db, companyId: string, month: string) =>
  db.rows<BilledTrip>(BILLED_TRIPS, [companyId, `${month}-01`]);
