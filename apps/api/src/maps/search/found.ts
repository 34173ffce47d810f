// What the searches for names, corners and houses are given and give back.
import { metresBetween, type LatLng, type Place } from '@ohtli/contract';
import type { MapQueries, Whereabouts } from '../../database/queries/places';
import type { NameIndex } from './name-index';
import type { Fit } from './ranking';

export interface Search {
  index: NameIndex;
  queries: MapQueries;
  near?: LatLng;
  accepts: (point: LatLng) => boolean;
}

export type Described = Omit<Place, 'address'> & Partial<Whereabouts>;

export interface Found extends Described, Fit {
  score: number;
}

export const metresTo = (point: LatLng, { near }: Search) =>
  near ? metresBetween(near, point) : 0;
