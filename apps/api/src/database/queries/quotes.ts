// Saves a ride's quotes in one prepared statement.
import type { Db } from '../connection';
import type { QuoteRow } from '../models/trips';
import { columnOf } from './columns';

const INSERT =
  'insert into quotes select * from json_populate_recordset(null::quotes, $1)';

const byColumn = (row: object) =>
  Object.fromEntries(
    Object.entries(row).map(([field, value]) => [columnOf(field), value])
  );

export async function insertQuotes(db: Db, quotes: QuoteRow[]) {
  await db.rows(INSERT, [JSON.stringify(quotes.map(byColumn))]);
}
