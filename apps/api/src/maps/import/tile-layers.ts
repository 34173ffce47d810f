// What the tiles draw, in three layers: areas, roads and labels.
import type { Feature, Geometry } from 'geojson';
import { groupBy } from '../../utils/lists';
import type { Landmark } from './landmarks';
import { joinLines, positionsOf } from './lines';
import type { MapFeatures, Road } from './map-features';
import { roadClass } from './osm-tags';

/** The first zoom whose tiles hold each kind. The rest are in all of them. */
export const FIRST_ZOOM: Partial<Record<string, number>> = {
  medium: 9,
  neighbourhood: 10,
  minor: 12,
  station: 12,
  landmark: 12,
};

const LEAST_PROMINENT_LABEL = 0.3;

const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

// An avenue comes in pieces a block long, each too short to carry its name.
function joinedRoads(roads: Road[]): Feature[] {
  const propertiesOf = ({ tags }: Road) => ({
    kind: roadClass(tags)?.kind,
    name: tags.name,
  });
  const alike = groupBy(roads, (road) => [JSON.stringify(propertiesOf(road))]);
  return [...alike].flatMap(([properties, pieces]) =>
    joinLines(pieces.map(({ line }) => line)).map((line) =>
      feature(
        { type: 'LineString', coordinates: positionsOf(line) },
        JSON.parse(properties) as object
      )
    )
  );
}

export const tileLayers = (
  { areas, roads }: MapFeatures,
  landmarks: Landmark[]
) => ({
  areas: areas.map(({ kind, outline }) =>
    feature({ type: 'Polygon', coordinates: [positionsOf(outline)] }, { kind })
  ),
  roads: joinedRoads(roads),
  labels: landmarks
    .filter(({ prominence }) => prominence >= LEAST_PROMINENT_LABEL)
    .map(({ kind, name, lat, lng }) =>
      feature({ type: 'Point', coordinates: [lng, lat] }, { kind, name })
    ),
});
