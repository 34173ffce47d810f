// Picks out of extracts, as they stream by, what tiles draw and search finds.
import { metresBetween, type LatLng } from '@ohtli/contract';
import { SetupError } from '../../errors/setup-error';
import { leastBy } from '../../utils/lists';
import {
  centreOf,
  isLine,
  isRing,
  joinLines,
  lengthM,
  type Line,
} from './lines';
import { NodeTable } from './node-table';
import {
  areaKind,
  isHouse,
  isPlace,
  isStreet,
  roadClass,
  roadTags,
} from './osm-tags';
import {
  readExtract,
  type OsmRelation,
  type Report,
  type Tags,
} from './read-extract';
import { surveyExtract } from './survey-extract';

export interface Road {
  tags: Tags;
  line: Line;
}

/** A named place or a numbered house. */
export interface Site extends LatLng {
  tags: Tags;
  outline?: Line;
}

export interface Area {
  kind: 'park' | 'water';
  outline: Line;
}

// Farther than any edit moves a node between two extracts' dates.
const MOVED_M = 2000;

export class MapFeatures {
  readonly roads: Road[] = [];
  readonly sites: Site[] = [];
  readonly areas: Area[] = [];
  private readonly nodesByFile = new Map<string, NodeTable>();

  async read(file: string, report: Report): Promise<void> {
    report(`Checking ${file}`);
    const relations = await surveyExtract(file, report);
    const outlineParts = new Map<number, Line | undefined>(
      relations.flatMap(outerWays).map((id) => [id, undefined])
    );

    report(`Reading ${file}`);
    const nodes = new NodeTable();
    const roadsBefore = this.roads.length;
    for await (const block of readExtract(file, report)) {
      for (const element of block) {
        const { id, tags } = element;
        if (element.type === 'node') {
          const point = { lat: element.lat, lng: element.lon };
          this.checkAgainstOtherFiles(file, id, point);
          nodes.add(id, point);
          if (tags) this.addSite(tags, point);
        } else if (element.type === 'way') {
          const line = element.refs.flatMap((ref) => nodes.get(ref) ?? []);
          if (!isLine(line)) continue;
          if (outlineParts.has(id)) outlineParts.set(id, line);
          if (tags) this.addWay(tags, line);
        }
      }
    }
    for (const relation of relations) {
      const parts = outerWays(relation).map((id) => outlineParts.get(id));
      const outlines = joinLines(parts.filter((part) => part !== undefined));
      this.addShape(relation.tags ?? {}, outlines);
    }
    this.nodesByFile.set(file, nodes);
    if (!this.roads.slice(roadsBefore).some(({ tags }) => isStreet(tags)))
      throw new SetupError(`${file} has no streets for cars.`);
  }

  // The router would join streets of two cities at nodes that share an id.
  private checkAgainstOtherFiles(file: string, id: number, point: LatLng) {
    for (const [otherFile, nodes] of this.nodesByFile) {
      const other = nodes.get(id);
      if (other && metresBetween(point, other) > MOVED_M) {
        throw new SetupError(
          `${otherFile} and ${file} use the id ${id} for different nodes, so they cannot be imported together.`
        );
      }
    }
  }

  private addWay(tags: Tags, line: Line): void {
    if (roadClass(tags)) this.roads.push({ tags: roadTags(tags), line });
    else this.addShape(tags, [line]);
  }

  private addShape(tags: Tags, outlines: Line[]): void {
    const kind = areaKind(tags);
    for (const outline of outlines) {
      if (kind && isRing(outline)) this.areas.push({ kind, outline });
    }
    const longest = leastBy(outlines, (outline) => -lengthM(outline));
    if (longest) this.addSite(tags, centreOf(longest), longest);
  }

  private addSite(tags: Tags, point: LatLng, line?: Line): void {
    if (isPlace(tags)) {
      const outline = line && isRing(line) ? line : undefined;
      this.sites.push({ ...point, tags, outline });
    } else if (isHouse(tags)) {
      this.sites.push({ ...point, tags });
    }
  }
}

const outerWays = ({ members }: OsmRelation) =>
  members
    .filter(({ type, role }) => type === 'way' && role !== 'inner')
    .map(({ ref }) => ref);
