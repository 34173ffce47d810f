// Valhalla rejects a partial config, so valhalla.json is its generated one,
// trimmed. Two changes there matter: without `use_admin_db: false` cars drive
// on the left, and without `use_connectivity: false` one car off the map fails
// a whole matrix.
import defaults from './valhalla.json' with { type: 'json' };

export const valhallaConfig = (graphDir: string) => ({
  ...defaults,
  mjolnir: { ...defaults.mjolnir, tile_dir: graphDir },
});
