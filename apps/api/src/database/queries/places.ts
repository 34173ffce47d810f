// Reads the places, corners and house numbers of one imported map.
import { METRES_PER_DEGREE, type LatLng, type Place } from '@ohtli/contract';
import type { Db } from '../connection';

export interface SearchablePlace extends LatLng {
  id: number;
  kind: Place['kind'];
  prominence: number;
  reachM: number;
  names: string[];
  kindWords: string;
  address: string;
}

export interface Whereabouts {
  street: string | null;
  near: string | null;
  neighbourhood: string | null;
}

type PlaceDetails = Whereabouts & Pick<Place, 'kind' | 'name'> & { id: number };

type Spot = LatLng & Pick<Whereabouts, 'neighbourhood'>;

interface Corner extends Spot {
  streetId: number;
  crossId: number;
  streetName: string;
  crossName: string;
}

/** A known point on a street: a house, or a corner. */
export interface StreetMark extends Spot {
  streetId: number;
  number: number | null;
  crossName: string | null;
}

export interface Neighbour extends Spot {
  kind: Place['kind'];
  /** A landmark's name, a house's number, or the street that crosses. */
  name: string;
  prominence: number;
  /** Of the street that a house or corner is on, its usual name first. */
  streetNames: string[];
}

const spotOf = (table: string) =>
  `${table}.spot[1] as lat, ${table}.spot[0] as lng, ${table}.neighbourhood`;

const joinStreet = (alias: string, column: string) =>
  `join places ${alias} on ${alias}.map_id = $1 and ${alias}.id = ${column}`;

const PAGE = 20_000;

const SEARCHABLE = `
  select id, kind, prominence, spot[1] as lat, spot[0] as lng,
    coalesce(reach_m, 0) as "reachM", to_json(name || other_names) as names,
    coalesce(kind_words, '') as "kindWords",
    concat_ws(' ', neighbourhood,
      case when kind <> 'street' then coalesce(street, near) end) as address
  from places where map_id = $1 and id >= $2 order by id limit ${PAGE}`;

const BY_ID = `
  select id, kind, name, street, near, neighbourhood from places
  where map_id = $1 and id = any($2)`;

// Where one street stops short of another, only it has a row for the corner.
const CORNERS_BETWEEN = `
  with on_first as (
    select street_id, cross_id, spot, neighbourhood from corners
    where map_id = $1 and street_id = any($2) and cross_id = any($3)
  ), on_either as (
    table on_first union all
    select cross_id, street_id, spot, neighbourhood from corners
    where map_id = $1 and street_id = any($3) and cross_id = any($2)
      and (cross_id, street_id) not in (select street_id, cross_id from on_first)
  )
  select street_id as "streetId", cross_id as "crossId", ${spotOf('on_either')},
    street.name as "streetName", crossing.name as "crossName"
  from on_either
  ${joinStreet('street', 'street_id')} ${joinStreet('crossing', 'cross_id')}`;

const MARKS_ALONG = `
  select street_id as "streetId", number, null as "crossName", ${spotOf('houses')}
  from houses where map_id = $1 and street_id = any($2)
  union all
  select street_id, null, crossing.name, ${spotOf('corners')}
  from corners ${joinStreet('crossing', 'cross_id')}
  where corners.map_id = $1 and street_id = any($2) and signposted`;

const AROUND = 'circle(point($3, $2), $4)';
const NEIGHBOURS = `
  select kind, name, prominence, '{}'::text[] as "streetNames", ${spotOf('places')}
  from places
  where map_id = $1 and kind in ('landmark', 'station') and spot <@ ${AROUND}
  union all
  select 'address', number::text, 0, street.name || street.other_names, ${spotOf('houses')}
  from houses ${joinStreet('street', 'street_id')}
  where houses.map_id = $1 and houses.spot <@ ${AROUND}
  union all
  select 'corner', crossing.name, 0, street.name || street.other_names, ${spotOf('corners')}
  from corners
  ${joinStreet('street', 'street_id')} ${joinStreet('crossing', 'cross_id')}
  where corners.map_id = $1 and signposted and corners.spot <@ ${AROUND}`;

export class MapQueries {
  constructor(
    private readonly db: Db,
    private readonly mapId: string
  ) {}

  async *searchablePlaces(): AsyncGenerator<SearchablePlace[]> {
    for (let first = 0; ; first += PAGE) {
      const page = await this.db.rows<SearchablePlace>(SEARCHABLE, [
        this.mapId,
        first,
      ]);
      yield page;
      if (page.length < PAGE) return;
    }
  }

  async places(ids: number[]) {
    const rows = await this.db.rows<PlaceDetails>(BY_ID, [this.mapId, ids]);
    return new Map(rows.map((row) => [row.id, row]));
  }

  cornersBetween(streetIds: number[], crossIds: number[]) {
    return this.db.rows<Corner>(CORNERS_BETWEEN, [
      this.mapId,
      streetIds,
      crossIds,
    ]);
  }

  marksAlong(streetIds: number[]) {
    return this.db.rows<StreetMark>(MARKS_ALONG, [this.mapId, streetIds]);
  }

  neighboursOf({ lat, lng }: LatLng, aboutM: number) {
    return this.db.rows<Neighbour>(NEIGHBOURS, [
      this.mapId,
      lat,
      lng,
      aboutM / METRES_PER_DEGREE,
    ]);
  }
}
