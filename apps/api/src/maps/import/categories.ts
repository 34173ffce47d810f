// The kinds of place that search finds: what people call each, and how likely
// a ride is to go there.
import type { Tags } from './read-extract';

export interface Category {
  kind: 'station' | 'neighbourhood' | 'landmark';
  /** From 0 to 1. */
  prominence: number;
  /** What people type for it, whatever its name. */
  words: string;
}

/** A tag's key, with its values if they matter. The first row that fits wins. */
type Row = [tag: string, prominence: number, words: string];

const STATIONS: Row[] = [
  ['railway=subway_entrance', 0.1, 'metro'],
  ['public_transport=platform|stop_position', 0.1, 'parada'],
  ['highway=bus_stop', 0.1, 'parada'],
  ['station=subway', 0.7, 'metro estación subway station'],
  ['amenity=bus_station', 0.6, 'terminal central autobuses estación bus'],
  ['railway=station|halt|tram_stop', 0.7, 'metro tren estación station'],
  ['public_transport=station', 0.5, 'estación station'],
];

const NEIGHBOURHOODS: Row[] = [
  ['place=neighbourhood|quarter|suburb', 0.7, 'colonia barrio'],
  ['place=town|village|hamlet', 0.6, 'pueblo'],
  ['admin_level=10', 0.6, 'colonia'],
  ['landuse=residential', 0.35, 'colonia fraccionamiento'],
];

const LANDMARKS: Row[] = [
  ['aeroway=aerodrome|terminal', 1, 'aeropuerto airport'],
  ['tourism=museum|gallery', 0.7, 'museo museum'],
  ['leisure=stadium', 0.8, 'estadio stadium'],
  ['shop=mall', 0.7, 'plaza centro comercial mall'],
  ['amenity=hospital', 0.55, 'hospital'],
  ['amenity=university|college', 0.5, 'universidad university'],
  ['amenity=theatre|arts_centre', 0.55, 'teatro theatre'],
  ['amenity=marketplace', 0.5, 'mercado market'],
  ['leisure=park|garden', 0.5, 'parque jardín park'],
  ['place=square', 0.6, 'plaza'],
  ['highway=pedestrian', 0.4, 'plaza'],
  ['tourism=attraction|zoo|theme_park|aquarium', 0.8, ''],
  ['historic=monument|castle|archaeological_site', 0.6, 'monumento'],
  ['amenity=conference_centre|events_venue|townhall', 0.5, ''],
  ['tourism=hotel|hostel|motel|guest_house', 0.35, 'hotel'],
  ['amenity=place_of_worship', 0.3, 'iglesia templo parroquia church'],
  ['amenity=cinema', 0.35, 'cine cinema'],
  ['amenity=library', 0.3, 'biblioteca library'],
  ['office=diplomatic', 0.35, 'embajada consulado embassy'],
  ['shop=supermarket|department_store', 0.3, 'supermercado tienda'],
  ['amenity=school|kindergarten', 0.2, 'escuela colegio school'],
  ['amenity=clinic|doctors|dentist', 0.2, 'clínica consultorio'],
  ['amenity=restaurant|fast_food', 0.2, 'restaurante restaurant'],
  ['amenity=cafe', 0.15, 'café cafetería coffee'],
  ['amenity=bar|pub|nightclub', 0.2, 'bar cantina antro'],
  ['amenity=pharmacy', 0.15, 'farmacia pharmacy'],
  ['amenity=bank', 0.15, 'banco bank'],
  ['amenity=fuel', 0.1, 'gasolinera'],
  ['amenity=parking|parking_entrance', 0, 'estacionamiento parking'],
  ...'amenity tourism leisure historic shop office healthcare craft building man_made landuse natural junction'
    .split(' ')
    .map((key): Row => [key, 0.15, '']),
];

const rulesFor = (kind: Category['kind'], rows: Row[]) =>
  rows.map(([tag, prominence, words]) => {
    const [key = '', values] = tag.split('=');
    return { key, values: values?.split('|'), kind, prominence, words };
  });

const RULES = [
  ...rulesFor('station', STATIONS),
  ...rulesFor('neighbourhood', NEIGHBOURHOODS),
  ...rulesFor('landmark', LANDMARKS),
];

const FAME = 0.25;

export function categoryOf(tags: Tags): Category | undefined {
  const rule = RULES.find(({ key, values }) => {
    const value = tags[key];
    return value !== undefined && (values?.includes(value) ?? true);
  });
  if (!rule) return undefined;
  const { kind, prominence, words } = rule;
  // Every station has an article, so there it tells nothing.
  const isFamous =
    kind !== 'station' &&
    (tags.wikidata || tags.wikipedia || tags.tourism === 'attraction');
  return {
    kind,
    words,
    prominence: Math.min(1, prominence + (isFamous ? FAME : 0)),
  };
}
