// Searches every row of every table in every schema, whatever is added later.
import type { TestServer } from './server';

const TABLES = `
  select format('%I.%I', schemaname, tablename) as name from pg_tables
  where schemaname not in ('pg_catalog', 'information_schema')`;

/** For each value that is stored anywhere, the tables that hold it. */
export async function tablesHolding({ ctx }: TestServer, values: string[]) {
  const holders: Record<string, string[]> = {};
  for (const { name } of await ctx.db.rows(TABLES)) {
    const hits = await ctx.db.rows(
      `with stored as materialized (select lower(t::text) as text from ${name} t)
       select value from unnest($1::text[]) value
       where exists (select from stored where strpos(text, lower(value)) > 0)`,
      [values]
    );
    for (const { value } of hits) (holders[value] ??= []).push(name);
  }
  return holders;
}
