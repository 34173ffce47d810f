// What every map draws, and in which colours, on the phone and on the web.

interface Spot {
  lat: number;
  lng: number;
}

export interface MapCar extends Spot {
  key: string;
  heading: number;
}

export interface MapScene {
  /** The camera fits these, again whenever `frameKey` or `insets` change. */
  frame: Spot[];
  frameKey: string;
  /** How much of the map is covered, by a header or a sheet. */
  insets?: { top: number; bottom: number };
  route?: Spot[];
  pickup?: Spot;
  dropoff?: Spot;
  /** Her own position. */
  me?: Spot;
  cars?: MapCar[];
  /** She moved the map. `centre` is the middle of its uncovered part. */
  onMoved?: (centre: Spot) => void;
}

export const MAP_PALETTES = {
  light: {
    land: '#EBEEF1',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    park: '#C9EEDA',
    water: '#BFDDF7',
    label: '#5B6573',
    landmark: '#46628F',
    station: '#8F5A2E',
  },
  dark: {
    land: '#172033',
    street: '#28354B',
    avenue: '#35455F',
    park: '#123B33',
    water: '#16345A',
    label: '#A3AEC0',
    landmark: '#9DB8E6',
    station: '#D6AE8A',
  },
};

/** A car takes as long to glide as its last position took to come, within reason. */
export const glideMs = (sinceLastMs: number): number =>
  Math.min(4000, Math.max(200, sinceLastMs));
