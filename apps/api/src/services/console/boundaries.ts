// A boundary is uploaded and looked at before any city takes it.
import { encodeLine, type LatLng } from '@ohtli/contract';
import type { CityRow } from '../../database/models/cities';
import { Refusal } from '../../errors/refusal';
import { hasStreets } from '../../maps/coverage';
import type { Context } from '../context';
import { readBoundary } from './boundary-file';

type Boundary = CityRow['boundary'];

const ringsOf = ({ type, coordinates }: Boundary): LatLng[][] =>
  (type === 'Polygon' ? coordinates : coordinates.flat()).map((ring) =>
    ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))
  );

/** South-west and north-east. */
export function cornersOf(boundary: Boundary): LatLng[] {
  const points = ringsOf(boundary).flat();
  return [Math.min, Math.max].map((extreme) =>
    points.reduce((a, b) => ({
      lat: extreme(a.lat, b.lat),
      lng: extreme(a.lng, b.lng),
    }))
  );
}

export const coversStreets = async (ctx: Context, boundary: Boundary) =>
  ctx.map.ready && (await hasStreets(ctx.db, boundary));

export const describeArea = async (ctx: Context, boundary: Boundary) => ({
  outline: ringsOf(boundary).map(encodeLine),
  hasStreets: await coversStreets(ctx, boundary),
});

export async function keepBoundary(ctx: Context, file: Uint8Array) {
  const boundary = readBoundary(file);
  const { id } = await ctx.db.boundaryUploads.create({
    boundary,
    uploadedAt: ctx.clock.now(),
  });
  return { id, ...(await describeArea(ctx, boundary)) };
}

export async function keptBoundary(ctx: Context, id: string) {
  const upload = await ctx.db.boundaryUploads.findByPk(id, { raw: true });
  if (!upload) throw new Refusal('boundary_expired', { field: 'boundaryId' });
  return upload.boundary;
}
