// The imitation's own records. They are kept in a schema of their own, so they
// outlive a restart, and dev servers on one database share them.
import { withUser } from '@ohtli/api/database/address';
import pg from 'pg';
import { Rejection } from './rejection';
import type { Funding } from './test-cards';

/** An authorization, a capture or a refund. */
export interface Booked {
  id: string;
  requestId: string;
  status: string;
  amount: number;
  at: string;
}

/** Something that she approves in the browser: an order, or saving a method. */
export interface Approvable {
  id: string;
  approved?: boolean;
  funding?: Funding;
  /** Set when she is sent to the imitation's own page. */
  experience?: { return_url: string; cancel_url: string };
  liabilityShift?: 'POSSIBLE' | 'NO';
  amount?: number;
}

export interface BookedOrder extends Approvable {
  amount: number;
  authorizations: Booked[];
  captures: Booked[];
  refunds: Booked[];
}

interface Pages {
  order: BookedOrder;
  setup: Approvable;
  token: { id: string; funding: Funding };
}
type Kind = keyof Pages;

const TABLE = `
  select pg_advisory_xact_lock(hashtext('paypal imitation'));
  create schema if not exists imitation;
  create table if not exists imitation.paypal (
    id text primary key,
    kind text not null,
    serial bigint generated always as identity,
    page jsonb not null
  )`;
const PAGE = 'select page from imitation.paypal where kind = $1 and id = $2';

function onlyPage<Page>({ rows }: pg.QueryResult<{ page: Page }>): Page {
  if (!rows[0]) throw new Rejection(404, 'INVALID_RESOURCE_ID');
  return rows[0].page;
}

export class Books {
  private constructor(private readonly pool: pg.Pool) {}

  static async open(address: string): Promise<Books> {
    const pool = new pg.Pool({ connectionString: withUser(address), max: 4 });
    // A cut connection fails its query, and the pool makes another.
    pool.on('error', () => {}).on('connect', (it) => it.on('error', () => {}));
    await pool.query(TABLE);
    return new Books(pool);
  }

  /** Keeps the page that is there, if its id has been used. */
  async add<K extends Kind>(kind: K, page: Pages[K]): Promise<Pages[K]> {
    return onlyPage<Pages[K]>(
      await this.pool.query(
        `insert into imitation.paypal (kind, id, page) values ($1, $2, $3)
         on conflict (id) do update set kind = excluded.kind returning page`,
        [kind, page.id, page]
      )
    );
  }

  async read<K extends Kind>(kind: K, id: string): Promise<Pages[K]> {
    return onlyPage<Pages[K]>(await this.pool.query(PAGE, [kind, id]));
  }

  /** Oldest first. */
  async all<K extends Kind>(kind: K): Promise<Pages[K][]> {
    const { rows } = await this.pool.query<{ page: Pages[K] }>(
      'select page from imitation.paypal where kind = $1 order by serial',
      [kind]
    );
    return rows.map(({ page }) => page);
  }

  /** Saves what `edit` does to a page. It runs again if another got in first. */
  async change<K extends Kind, Result>(
    kind: K,
    id: string,
    edit: (page: Pages[K]) => Result
  ): Promise<Result> {
    const before = await this.read(kind, id);
    const page = structuredClone(before);
    const result = edit(page);
    const { rowCount } = await this.pool.query(
      'update imitation.paypal set page = $3 where id = $1 and page = $2',
      [id, before, page]
    );
    return rowCount ? result : this.change(kind, id, edit);
  }

  async remove(id: string): Promise<void> {
    await this.pool.query('delete from imitation.paypal where id = $1', [id]);
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
