// Opening and listing tickets, and finding those that the operator hasn't heard of.
import { ticketSchema, type Parsed, type Ticket } from '@ohtli/contract';
import type { Dated } from '../../utils/dated';
import type { Db, Tx } from '../connection';
import { columns } from './columns';

const TICKET = columns('t', Object.keys(ticketSchema.shape));

// The lock waits out a deletion of her account, which would miss this row.
const INSERT = `
  insert into support_tickets as t
    (id, user_id, trip_id, topic, message, status, created_at, updated_at)
  select gen_random_uuid(), u.id, $2, $3, $4, 'open', $5, $5
  from users u
  where u.id = $1 and u.deleted_at is null and ($2::uuid is null
    or exists (select from trips where id = $2 and user_id = $1))
  for share
  returning ${TICKET}`;

/** Inserts nothing if the trip is not hers. */
export async function insertTicket(
  db: Db,
  userId: string,
  { tripId = null, topic, message }: Parsed<'createTicket'>,
  now: Date
) {
  const values = [userId, tripId, topic, message, now];
  const [ticket] = await db.rows<Dated<Ticket>>(INSERT, values);
  return ticket;
}

const PAGE = `
  select ${TICKET} from support_tickets t
  where user_id = $1 and number < coalesce(
    (select number from support_tickets where id = $2 and user_id = $1),
    case when $2 is null then 2147483647 end)
  order by number desc limit $3`;

export const ticketPage = (
  db: Db,
  page: { userId: string; cursor?: string; size: number }
) =>
  db.rows<Dated<Ticket>>(PAGE, [page.userId, page.cursor ?? null, page.size]);

export async function anyUnmailed(db: Db): Promise<boolean> {
  const rows = await db.rows(
    'select number from support_tickets where unmailed order by number limit 1'
  );
  return rows.length > 0;
}

const CLAIM_UNMAILED = `
  with claimed as (
    update support_tickets set unmailed = false
    where id = any(array(
      select id from support_tickets where unmailed
      for no key update skip locked))
    returning id, number
  )
  select id, count(*) over ()::int as total from claimed
  order by number limit $1`;

/** Claims them all, and names the first `named`. */
export async function claimUnmailed(db: Db, named: number, tx: Tx) {
  const rows = await db.rows<{ id: string; total: number }>(
    CLAIM_UNMAILED,
    [named],
    tx
  );
  return { ticketIds: rows.map(({ id }) => id), total: rows[0]?.total ?? 0 };
}
