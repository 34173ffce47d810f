// Reads a city's limits from GeoJSON, as INEGI, QGIS or a drawing tool saves it.
import type { MultiPolygon, Position } from 'geojson';
import { Refusal } from '../../errors/refusal';
import { textOf } from '../../utils/file-text';

type Ring = Position[];

interface GeoJsonNode {
  type?: unknown;
  coordinates?: unknown;
  features?: unknown;
  geometries?: unknown;
  geometry?: unknown;
}

/** Every polygon's coordinates, however deep in collections it lies. */
function* polygonsIn(root: unknown): Generator<unknown> {
  const pending = [root];
  for (const node of pending) {
    if (Array.isArray(node)) node.forEach((child) => pending.push(child));
    else if (node) {
      const { type, coordinates, ...parts } = node as GeoJsonNode;
      if (type === 'Polygon') yield coordinates;
      else if (type === 'MultiPolygon') yield* listOf(coordinates, 0);
      else pending.push(parts.features ?? parts.geometries ?? parts.geometry);
    }
  }
}

function listOf(value: unknown, atLeast: number): unknown[] {
  if (Array.isArray(value) && value.length >= atLeast) return value;
  throw new Refusal('boundary_malformed');
}

const inMexico = (lng: number, lat: number) =>
  lng > -119 && lng < -86 && lat > 14 && lat < 33.5;

function positionOf(value: unknown): Position {
  const [x, y] = listOf(value, 2);
  if (typeof x !== 'number' || typeof y !== 'number') {
    throw new Refusal('boundary_malformed');
  }
  if (inMexico(x, y)) return [x, y];

  const values = { point: `[${x}, ${y}]` };
  if (inMexico(y, x)) throw new Refusal('boundary_swapped', { values });
  const inMetres = Math.max(Math.abs(x), Math.abs(y)) > 360;
  throw new Refusal(inMetres ? 'boundary_projected' : 'boundary_abroad', {
    values,
  });
}

function ringOf(value: unknown): Ring {
  const ring = listOf(value, 3).map(positionOf);
  const isClosed = String(ring[0]) === String(ring.at(-1));
  const closed = isClosed ? ring : ring.concat(ring.slice(0, 1));
  if (closed.length < 4) throw new Refusal('boundary_malformed');
  return closed;
}

function parseJson(file: Uint8Array): unknown {
  try {
    return JSON.parse(textOf(file));
  } catch {
    throw new Refusal('boundary_not_geojson');
  }
}

/** The area that all the file's polygons cover together. */
export function readBoundary(file: Uint8Array): MultiPolygon {
  const coordinates = Array.from(polygonsIn(parseJson(file)), (polygon) =>
    listOf(polygon, 1).map(ringOf)
  );
  if (coordinates.length === 0) throw new Refusal('boundary_without_area');
  return { type: 'MultiPolygon', coordinates };
}
