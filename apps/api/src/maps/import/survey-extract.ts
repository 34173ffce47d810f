// A first pass over an extract: is it sound, and which outlines will it need?
import { SetupError } from '../../errors/setup-error';
import { areaKind, isPlace } from './osm-tags';
import { readExtract, type OsmRelation, type Report } from './read-extract';

const ORDER = { node: 0, way: 1, relation: 2 };

const isWantedArea = ({ tags = {} }: OsmRelation) =>
  (tags.type === 'multipolygon' || tags.type === 'boundary') &&
  (isPlace(tags) || areaKind(tags) !== undefined);

/** Relations come last in a file, after the ways that they are made of. */
export async function surveyExtract(
  file: string,
  report: Report
): Promise<OsmRelation[]> {
  const areas: OsmRelation[] = [];
  let [lastOrder, lastId] = [-1, 0];
  for await (const block of readExtract(file, report)) {
    for (const element of block) {
      const order = ORDER[element.type];
      if ((order - lastOrder || element.id - lastId) <= 0) {
        throw new SetupError(
          `${file} is not sorted by type and id, or repeats an id. Sort it first: osmium sort ${file} -o sorted.osm.pbf`
        );
      }
      [lastOrder, lastId] = [order, element.id];
      if (element.type === 'relation' && isWantedArea(element))
        areas.push(element);
    }
  }
  return areas;
}
