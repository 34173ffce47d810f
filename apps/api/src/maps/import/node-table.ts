// The position of every node in an extract, in 16 bytes each.
import { firstWhere } from '@ohtli/contract';
import type { LatLng } from '@ohtli/contract';

const UNITS_PER_DEGREE = 1e7;

export class NodeTable {
  private ids = new Float64Array(1024);
  private coordinates = new Int32Array(2048);
  private count = 0;

  /** In order of id. */
  add(id: number, { lat, lng }: LatLng): void {
    if (this.count === this.ids.length) this.grow();
    this.ids[this.count] = id;
    this.coordinates[this.count * 2] = Math.round(lat * UNITS_PER_DEGREE);
    this.coordinates[this.count * 2 + 1] = Math.round(lng * UNITS_PER_DEGREE);
    this.count += 1;
  }

  get(id: number): LatLng | undefined {
    const { ids, coordinates, count } = this;
    const index = firstWhere(0, count, (at) => (ids[at] ?? 0) >= id);
    if (index === count || ids[index] !== id) return undefined;
    return {
      lat: (coordinates[index * 2] ?? 0) / UNITS_PER_DEGREE,
      lng: (coordinates[index * 2 + 1] ?? 0) / UNITS_PER_DEGREE,
    };
  }

  private grow(): void {
    const { ids, coordinates } = this;
    this.ids = new Float64Array(ids.length * 2);
    this.ids.set(ids);
    this.coordinates = new Int32Array(coordinates.length * 2);
    this.coordinates.set(coordinates);
  }
}
