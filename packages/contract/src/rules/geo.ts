// Geometry at the scale of a city, where the earth is flat enough.

export interface LatLng {
  lat: number;
  lng: number;
}

export const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** Metres east and north from one point to another. */
export function offsetM(from: LatLng, to: LatLng): [number, number] {
  const narrowing = Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  return [
    (to.lng - from.lng) * METRES_PER_DEGREE * narrowing,
    (to.lat - from.lat) * METRES_PER_DEGREE,
  ];
}

export function metresBetween(from: LatLng, to: LatLng): number {
  const [east, north] = offsetM(from, to);
  return Math.sqrt(east * east + north * north);
}

/** Whole degrees clockwise from north. */
export function headingBetween(from: LatLng, to: LatLng): number {
  const [east, north] = offsetM(from, to);
  return (Math.round(Math.atan2(east, north) / RADIANS) + 360) % 360;
}

/** The signed turn, at most half a circle, from one heading to another. */
export const shortestTurn = (from: number, to: number): number =>
  ((((to - from) % 360) + 540) % 360) - 180;

export const pointBetween = (a: LatLng, b: LatLng, share: number): LatLng => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

/** `19.41840, -99.16010`, to read out or paste into any map. */
export const coordinatesText = ({ lat, lng }: LatLng): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
