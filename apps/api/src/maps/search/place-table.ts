// What ranking needs of every place, in one flat array: a common word brings
// up tens of thousands, and objects would be scattered over memory.
import {
  METRES_PER_DEGREE,
  offsetM,
  placeSchema,
  type LatLng,
} from '@ohtli/contract';
import type { SearchablePlace } from '../../database/queries/places';

const KINDS = placeSchema.shape.kind.options;
const COLUMN = { lat: 0, lng: 1, reachM: 2, prominence: 3, kind: 4 };
const WIDTH = Object.keys(COLUMN).length;

export class PlaceTable {
  private readonly cells: number[] = [];

  /** In order of id, from 0. */
  add({ lat, lng, reachM, prominence, kind }: SearchablePlace): void {
    this.cells.push(lat, lng, reachM, prominence, KINDS.indexOf(kind));
  }

  kindOf(id: number) {
    return KINDS[this.cell(id, COLUMN.kind)];
  }

  prominenceOf(id: number): number {
    return this.cell(id, COLUMN.prominence);
  }

  pointOf(id: number): LatLng {
    return { lat: this.cell(id, COLUMN.lat), lng: this.cell(id, COLUMN.lng) };
  }

  /** Measures from a point to places. A long street is near all along it. */
  rulerFrom(from: LatLng): (id: number) => number {
    const [perDegreeEast] = offsetM(from, { ...from, lng: from.lng + 1 });
    return (id) => {
      const east = (this.cell(id, COLUMN.lng) - from.lng) * perDegreeEast;
      const north = (this.cell(id, COLUMN.lat) - from.lat) * METRES_PER_DEGREE;
      const metres = Math.sqrt(east * east + north * north);
      return Math.max(0, metres - this.cell(id, COLUMN.reachM));
    };
  }

  private cell(id: number, column: number): number {
    return this.cells[id * WIDTH + column] ?? 0;
  }
}
