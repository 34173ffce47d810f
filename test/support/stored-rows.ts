// All that the database holds, to compare before and after.
export const MAP_TABLES = [
  'map_tiles',
  'places',
  'corners',
  'houses',
  'street_spots',
];

const LASTING_TABLES = `
  select relname as name from pg_class
  where relnamespace = 'public'::regnamespace and relkind = 'r'
    and relpersistence = 'p' and relname <> all($1) order by 1`;

/** By table. The map is large, so it is left out unless asked for. */
export async function storedRows(db, except = MAP_TABLES) {
  const rows = {};
  for (const { name } of await db.rows(LASTING_TABLES, [except])) {
    const found = await db.rows(
      `select to_jsonb(t) as row from ${name} t order by 1`
    );
    rows[name] = found.map(({ row }) => row);
  }
  return rows;
}
