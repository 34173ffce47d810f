// A filtered list, read a page at a time from where the last page stopped.
import type { Paged } from '@ohtli/contract';
import { onePage } from '../../../utils/paging';
import type { Db } from '../../connection';

export interface Listing {
  /** `select … from …`, with no `where`. */
  select: string;
  /** The table and alias that a cursor is an id of: `trips t`. */
  table: string;
  /** Columns of that table, unique together. */
  order: string[];
  direction: 'asc' | 'desc';
}

/** SQL, alone or with the value of its `?`. With no value, it is left out. */
export type Filter = string | [sql: string, value: unknown];

/** The text holds what was typed, whatever its case, accents and punctuation. */
export const holding = (text: string, typed?: string | null): Filter => [
  `strpos(search_key(${text}), search_key(?)) > 0`,
  typed,
];

export function readPage<Row extends { id: string }>(
  db: Db,
  { select, table, order, direction }: Listing,
  filters: Filter[],
  { cursor }: { cursor?: string }
): Promise<Paged<Row[]>> {
  const key = order.join();
  const beyond = direction === 'asc' ? '>' : '<';
  const pastCursor: Filter = [
    `(${key}) ${beyond} (select ${key} from ${table} where id = ?)`,
    cursor,
  ];

  const values: unknown[] = [];
  const conditions = [...filters, pastCursor].map((filter) => {
    if (typeof filter === 'string') return filter;
    const [sql, value = null] = filter;
    return value === null
      ? 'true'
      : sql.split('?').join(`$${values.push(value)}`);
  });

  const sql = `${select} where (${conditions.join(') and (')})
    order by ${order.map((column) => `${column} ${direction}`).join()}`;

  // Not prepared: the best plan depends on how rare the values are.
  return db.withClient((client) =>
    onePage(
      async (size) =>
        (await client.query<Row>(`${sql} limit ${size}`, values)).rows
    )
  );
}
