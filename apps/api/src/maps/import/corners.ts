// Finds where streets meet, as a person on the pavement would say they do.
import type { LatLng } from '@ohtli/contract';
import { groupBy } from '../../utils/lists';
import { endsOf, joinLines, mostCentral, pointKey } from './lines';
import type { Road } from './map-features';
import { clustersOf, type Nearby } from './nearby';
import { hasKerb, isRoundabout } from './osm-tags';
import type { Street } from './streets';

export interface Corner extends LatLng {
  cross: Street;
  /** False for streets that only face each other, as across a roundabout. */
  touching: boolean;
}

interface Meeting extends Corner {
  hasKerb: boolean;
}

// The lanes and side roads of two avenues cross many times at one corner.
const ONE_CORNER_M = 200;
const JUST_SHORT_M = 60;

const narrowed = <Item>(items: Item[], isBetter: (item: Item) => boolean) =>
  items.some(isBetter) ? items.filter(isBetter) : items;

export class CornerFinder {
  private readonly streetsAt: Map<number, Street[]>;
  private readonly streetsAlong: Map<Road, Street[]>;
  private readonly roundaboutsAt: Map<number, LatLng[][]>;

  constructor(
    streets: Street[],
    roads: Road[],
    private readonly streetsNear: Nearby<Street>
  ) {
    this.streetsAlong = groupBy(streets, (street) => street.roads);
    this.streetsAt = groupBy(streets, (street) =>
      street.roads.flatMap(({ line }) => line.map(pointKey))
    );
    const roundabouts = joinLines(
      roads.filter(({ tags }) => isRoundabout(tags)).map(({ line }) => line)
    );
    this.roundaboutsAt = groupBy(roundabouts, (ring) => ring.map(pointKey));
  }

  /** Each lies on `street`, and where a car can stop if there is such a spot. */
  cornersOf(street: Street): Corner[] {
    const meetings = [
      ...street.roads.flatMap((road) => this.meetingsAlong(road)),
      ...this.meetingsPastEnds(street),
    ].filter(({ cross }) => cross !== street);

    return [...groupBy(meetings, ({ cross }) => [cross]).values()]
      .flatMap((same) => clustersOf(same, (meeting) => [meeting], ONE_CORNER_M))
      .map((corner) => narrowed(corner, ({ touching }) => touching))
      .map((corner) => narrowed(corner, ({ hasKerb }) => hasKerb))
      .flatMap((corner) => mostCentral(corner) ?? []);
  }

  private meetingsAlong(road: Road): Meeting[] {
    return road.line.flatMap((point) => {
      const ring = this.roundaboutsAt.get(pointKey(point))?.flat() ?? [];
      return [
        ...this.meetings(road, point, this.streetsThrough([point]), true),
        ...this.meetings(road, point, this.streetsThrough(ring), false),
      ];
    });
  }

  // A street often stops just short of another, or changes name across it.
  private meetingsPastEnds(street: Street): Meeting[] {
    const ends = street.roads.flatMap((road) =>
      endsOf(road.line).map((point) => ({ road, point }))
    );
    return [...groupBy(ends, ({ point }) => [pointKey(point)]).values()]
      .filter((shared) => shared.length === 1)
      .flat()
      .flatMap(({ road, point }) =>
        this.meetings(
          road,
          point,
          this.streetsNear.around(point, JUST_SHORT_M),
          false
        )
      );
  }

  private streetsThrough(points: LatLng[]): Street[] {
    return [
      ...new Set(
        points.flatMap((point) => this.streetsAt.get(pointKey(point)) ?? [])
      ),
    ];
  }

  private meetings(
    road: Road,
    { lat, lng }: LatLng,
    streets: Street[],
    touching: boolean
  ) {
    // Two names for one stretch of road make no corner.
    const alongside = this.streetsAlong.get(road) ?? [];
    return streets
      .filter((cross) => !alongside.includes(cross))
      .map((cross) => ({
        lat,
        lng,
        cross,
        touching,
        hasKerb: hasKerb(road.tags),
      }));
  }
}
