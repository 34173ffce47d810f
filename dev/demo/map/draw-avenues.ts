// Draws a sketch's avenues and roundabouts as one network with no loose ends.
import { joined, keeping, neighboursIn, type Shape } from './network';
import { readListing } from './notation';
import {
  along,
  circle,
  distance,
  middleOf,
  rounded,
  type Point,
} from './plane';
import type { CitySketch } from './sketch';

const ROUNDABOUT_RADIUS_M = 52;
const ROUNDABOUT = {
  highway: 'primary',
  junction: 'roundabout',
  maxspeed: '40',
};

// An avenue sketched to end near another is drawn past it, then cut back.
const OVERSHOOT_M = 120;

function overshooting({ tags, points }: Shape, corners: Point[]): Shape {
  const beyond = ([end, inner]: Point[]) =>
    end && inner && corners.filter((each) => distance(each, end) < 1).length < 2
      ? [along([end, inner], -OVERSHOOT_M / distance(end, inner))]
      : [];
  return {
    tags,
    points: [...beyond(points), ...points, ...beyond(points.toReversed())],
  };
}

const isLoop = (points: Point[]) => String(points[0]) === String(points.at(-1));

export function drawAvenues(sketch: CitySketch): Shape[] {
  const avenues = sketch.avenues.flatMap(([tags, listing]) =>
    readListing(listing).map(({ name, points }) => ({
      tags: { ...tags, name },
      points: isLoop(points) ? rounded(points) : points,
    }))
  );
  const corners = avenues.flatMap(({ points }) => points);
  const roundabouts = readListing(sketch.roundabouts).map(
    ({ name, points }) => ({
      tags: { ...ROUNDABOUT, name },
      centre: middleOf(points),
      points: circle(middleOf(points), ROUNDABOUT_RADIUS_M),
    })
  );

  const network = joined([
    ...avenues.map((avenue) => overshooting(avenue, corners)),
    ...roundabouts,
  ]).flatMap((street) =>
    street.tags.junction
      ? street
      : keeping(street, (step) =>
          roundabouts.every(
            ({ centre }) =>
              distance(centre, middleOf(step)) > ROUNDABOUT_RADIUS_M
          )
        )
  );
  return withoutLooseEnds(network);
}

function withoutLooseEnds(streets: Shape[]): Shape[] {
  const neighbours = neighboursIn(streets);
  const isLoose = (point: Point) => neighbours.get(point)?.length === 1;
  if (![...neighbours.keys()].some(isLoose)) return streets;
  return withoutLooseEnds(
    streets.flatMap((street) => keeping(street, (step) => !step.some(isLoose)))
  );
}
