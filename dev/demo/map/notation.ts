// Reads a sketch's points into metres, and turns metres back into degrees.
import { METRES_PER_DEGREE, type LatLng } from '@ohtli/contract';
import type { Point } from './plane';
import type { Listing, Points } from './sketch';

// Both cities lie near 20° north.
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos(Math.PI / 9);

export const readPoints = (points: Points): Point[] =>
  [...points.matchAll(/([\d.]+),([\d.]+)/g)].map(([, north, west]) => [
    (-Number(west) / 1e4) * METRES_PER_DEGREE_EAST,
    (Number(north) / 1e4) * METRES_PER_DEGREE,
  ]);

export const readListing = (listing: Listing) =>
  [...listing.matchAll(/^(\S.*):(.*(?:\n .*)*)/gm)].map(
    ([, name = '', points = '']) => ({ name, points: readPoints(points) })
  );

export const toLatLng = (origin: LatLng, [east, north]: Point): LatLng => ({
  lat: origin.lat + north / METRES_PER_DEGREE,
  lng: origin.lng + east / METRES_PER_DEGREE_EAST,
});
