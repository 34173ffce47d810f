// Every city and its vehicle types, held in memory and reloaded on a change.
import type { LatLng, VehicleKind } from '@ohtli/contract';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Db } from '../../database/connection';
import type { CityRow } from '../../database/models/cities';
import { found, Refusal } from '../../errors/refusal';

export interface KnownCity extends CityRow {
  /** Only the active ones. */
  vehicleTypes: VehicleKind[];
}

export const isInCity = ({ lat, lng }: LatLng, { boundary }: CityRow) =>
  booleanPointInPolygon([lng, lat], boundary);

export class CityDirectory {
  private cities: KnownCity[] = [];
  private loads = 0;
  /** A change has yet to be read, because the last try failed. */
  failed = false;

  constructor(private readonly db: Db) {}

  async load(): Promise<void> {
    this.failed = false;
    try {
      await this.read();
    } catch (error) {
      this.failed = true;
      throw error;
    }
  }

  private async read(): Promise<void> {
    const load = ++this.loads;
    const cities = await this.db.cities.findAll({ order: ['name'], raw: true });
    const types = await this.db.vehicleTypes.findAll({
      where: { active: true },
      order: ['serial'],
      raw: true,
    });
    if (load !== this.loads) return;
    this.cities = cities.map((city: CityRow) => ({
      ...city,
      // With its box, a far point is ruled out without walking the outline.
      boundary: { ...city.boundary, bbox: bbox(city.boundary) },
      vehicleTypes: types.filter(({ cityId }) => cityId === city.id),
    }));
  }

  get active(): KnownCity[] {
    return this.cities.filter((city) => city.active);
  }

  /** Active or not: a trip outlives its city's closing. */
  byId(id: string): KnownCity {
    return found(this.cities.find((city) => city.id === id));
  }

  at(point: LatLng): KnownCity | undefined {
    return this.active.find((city) => isInCity(point, city));
  }

  /** The active city at a point, or a refusal that blames `field`. */
  serving(point: LatLng, field?: string): KnownCity {
    const city = this.at(point);
    if (!city) throw new Refusal('outside_service_area', { field });
    return city;
  }
}
