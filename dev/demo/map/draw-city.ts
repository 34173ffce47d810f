// Turns a city's sketch into streets, parks, lakes and places.
import { drawAvenues } from './draw-avenues';
import { drawGrid } from './draw-grid';
import { blocksOf, joined, keeping, type Shape } from './network';
import { readListing, readPoints } from './notation';
import {
  distance,
  distanceToSegment,
  encloses,
  middleOf,
  rounded,
  type Point,
} from './plane';
import type { CitySketch, Listing, Neighbourhood } from './sketch';

const ON_STREET_M = 20;

/** A park of several blocks bears its name on the first. */
const greenBlocks = (listing: Listing, blocks: Point[][]): Shape[] =>
  readListing(listing).flatMap(({ name, points: marks }) =>
    marks.map((mark, index) => {
      const points = blocks.find((block) => encloses(block, mark));
      if (!points) throw new Error(`No streets enclose ${name}.`);
      return {
        tags: { leisure: 'park', ...(index === 0 && { name }) },
        points,
      };
    })
  );

/** The neighbourhood that marks a district as its own, or else the nearest. */
function ownerOf(district: Point[], neighbourhoods: Neighbourhood[]) {
  const middle = middleOf(district);
  const marks = neighbourhoods
    .flatMap((owner) =>
      readPoints(owner.at).map((point) => ({
        owner,
        point,
        away: distance(point, middle),
      }))
    )
    .sort((a, b) => a.away - b.away);
  return (marks.find(({ point }) => encloses(district, point)) ?? marks[0])
    ?.owner;
}

export function drawCity(sketch: CitySketch): Shape[] {
  const avenues = drawAvenues(sketch);
  const districts = blocksOf(avenues);
  const parks = [
    ...greenBlocks(sketch.parks, districts),
    ...greenBlocks(sketch.roundabouts, districts).map(({ points }) => ({
      tags: { leisure: 'park' },
      points,
    })),
  ];
  const grids = districts
    .filter((district) => parks.every(({ points }) => points !== district))
    .flatMap((district) => {
      const owner = ownerOf(district, sketch.neighbourhoods);
      return owner ? drawGrid(district, owner) : [];
    });
  const closures = readPoints(sketch.closures);
  const streets = joined([...avenues, ...grids]).flatMap((street) =>
    keeping(street, (step) =>
      closures.every((mark) => distanceToSegment(mark, step) > ON_STREET_M)
    )
  );

  return [
    ...streets,
    ...parks,
    ...greenBlocks(sketch.gardens, blocksOf(streets)),
    ...readListing(sketch.lakes).map(({ name, points }) => ({
      tags: { natural: 'water', name },
      points: rounded(points),
    })),
    ...sketch.neighbourhoods.map(({ name, at }) => ({
      tags: { place: 'neighbourhood', name },
      points: [middleOf(readPoints(at))],
    })),
    ...sketch.landmarks.flatMap(([tags, listing]) =>
      readListing(listing).map(({ name, points }) => ({
        tags: { ...tags, name },
        points,
      }))
    ),
  ];
}
