// Makes the rows that search reads: places, corners and house numbers.
import { metresBetween, type LatLng } from '@ohtli/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { leastBy } from '../../utils/lists';
import { isTelling } from '../words/lexicon';
import { wordsOf } from '../words/words';
import { CornerFinder } from './corners';
import { postcodesOf, type Landmark } from './landmarks';
import { positionsOf } from './lines';
import type { MapFeatures, Site } from './map-features';
import { spotOf, type MapRow } from './store-rows';
import { Nearby } from './nearby';
import { streetsOf, type Street } from './streets';

const STREET_OF_A_SITE_M = 150;
const NEIGHBOURHOOD_M = 1500;
// A street is said to be near an avenue, though a lane crosses it closer by.
const PULL_OF_AN_AVENUE_M = 1000;

const pointsOf = (street: Street) => street.roads.flatMap(({ line }) => line);

const holds = ({ outline }: Landmark, { lat, lng }: LatLng) =>
  outline !== undefined &&
  booleanPointInPolygon([lng, lat], {
    type: 'Polygon',
    coordinates: [positionsOf(outline)],
  });

export class Gazetteer {
  private readonly streetIds: Map<Street, number>;
  private readonly streets = new Nearby<Street>(STREET_OF_A_SITE_M);
  private readonly neighbourhoods = new Nearby<Landmark>(NEIGHBOURHOOD_M);

  constructor(
    private readonly features: MapFeatures,
    private readonly landmarks: Landmark[]
  ) {
    const streets = streetsOf(features.roads);
    this.streetIds = new Map(streets.map((street, id) => [street, id]));
    for (const street of streets) {
      for (const point of pointsOf(street)) this.streets.add(point, street);
    }
    for (const place of landmarks) {
      if (place.kind === 'neighbourhood') this.neighbourhoods.add(place, place);
    }
  }

  *rows(): Generator<MapRow> {
    const { roads, sites } = this.features;
    const finder = new CornerFinder(
      [...this.streetIds.keys()],
      roads,
      this.streets
    );
    for (const [street, id] of this.streetIds)
      yield* this.streetRows(street, id, finder);

    let id = this.streetIds.size;
    for (const place of [...this.landmarks, ...postcodesOf(sites)])
      yield this.landmarkRow(place, id++);
    for (const site of sites) yield* this.houseRows(site);
  }

  private *streetRows(
    street: Street,
    id: number,
    finder: CornerFinder
  ): Generator<MapRow> {
    const corners = finder.cornersOf(street);
    const bestKnown = leastBy(
      corners.filter(({ cross }) => !cross.isCorridor),
      (corner) =>
        metresBetween(corner, street) -
        corner.cross.prominence * PULL_OF_AN_AVENUE_M
    );
    const farthest = leastBy(
      pointsOf(street),
      (point) => -metresBetween(point, street)
    );
    yield [
      'places',
      {
        ...this.placeRow(street, id),
        kind: 'street',
        reach_m: Math.round(metresBetween(street, farthest ?? street)),
        near: bestKnown?.cross.name,
      },
    ];
    for (const corner of corners) {
      yield [
        'corners',
        {
          street_id: id,
          cross_id: this.streetIds.get(corner.cross),
          spot: spotOf(corner),
          neighbourhood: this.neighbourhoodAt(corner),
          signposted:
            corner.touching && !street.isCorridor && !corner.cross.isCorridor,
        },
      ];
    }
  }

  private landmarkRow(place: Landmark, id: number): MapRow {
    const { kind, words, street } = place;
    const nearest = this.streets
      .around(place)
      .find(({ isCorridor }) => !isCorridor);
    return [
      'places',
      {
        ...this.placeRow(place, id),
        kind,
        kind_words: words,
        ...(kind === 'neighbourhood'
          ? { neighbourhood: null }
          : { street, near: nearest?.name }),
      },
    ];
  }

  private placeRow(place: Street | Landmark, id: number) {
    return {
      id,
      name: place.name,
      other_names: place.otherNames,
      prominence: place.prominence,
      spot: spotOf(place),
      neighbourhood: this.neighbourhoodAt(place),
    };
  }

  /** A house spells its street in its own way, so the likest one nearby is it. */
  private *houseRows(site: Site): Generator<MapRow> {
    const [number] =
      /^\d{1,5}(?!\d)/.exec(site.tags['addr:housenumber'] ?? '') ?? [];
    if (!number) return;
    const written = wordsOf(site.tags['addr:street'] ?? '').filter(isTelling);
    const street = leastBy(
      this.streets.around(site),
      ({ name, otherNames }) => {
        const words = wordsOf([name, ...otherNames].join(' '));
        const missing = written.filter((word) => !words.includes(word)).length;
        return missing < written.length / 2 ? missing : Infinity;
      }
    );
    if (!street) return;
    yield [
      'houses',
      {
        street_id: this.streetIds.get(street),
        number: Number(number),
        spot: spotOf(site),
        neighbourhood: this.neighbourhoodAt(site),
      },
    ];
  }

  private neighbourhoodAt(point: LatLng): string | undefined {
    const near = this.neighbourhoods.around(point);
    const found =
      near.find((place) => holds(place, point)) ??
      near.find(({ outline }) => !outline);
    return found?.name;
  }
}
