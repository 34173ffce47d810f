// The notation in which a city is sketched.
import type { LatLng } from '@ohtli/contract';
import type { OsmTags } from './pbf-writer';

/**
 * Points as `north,west`, in ten-thousandths of a degree from the city's
 * origin: in Mexico City, `4270,1677` is 19.4270, -99.1677.
 */
export type Points = string;

/** One entry a line, as `Name: points`. An indented line continues the last. */
export type Listing = string;

export type TaggedListing = [OsmTags, Listing];

export interface Neighbourhood {
  name: string;
  /** A crossing of its grid, then a point in each further district it fills. */
  at: Points;
  /** Degrees clockwise from north, then a block's width and depth in metres. */
  grid: [number, number, number];
  /**
   * Street names from west to east. A star marks the one through the crossing,
   * which is otherwise the middle one. Streets past the list are numbered.
   * An `Avenida` runs both ways, and the others alternate.
   */
  columns?: string;
  /** The same, from north to south. */
  rows?: string;
}

export interface CitySketch {
  origin: LatLng;
  /**
   * They enclose the districts. A one-way is written in its direction, and a
   * course that returns to its start is drawn as a curve.
   */
  avenues: TaggedListing[];
  roundabouts: Listing;
  neighbourhoods: Neighbourhood[];
  /** A point in each district that the park fills. */
  parks: Listing;
  /** A point on a stretch of street that gives way, making two blocks one. */
  closures: Listing;
  /** A point in the one block that the garden fills. */
  gardens: Listing;
  /** Outlines. */
  lakes: Listing;
  landmarks: TaggedListing[];
}
