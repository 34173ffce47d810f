// Fits a traffic factor for each hour to the time that rides really took.
import { sumOf } from '../../utils/lists';

export interface TimedRide {
  /** Local, from 0 to 23. A ride without one counts for the whole day only. */
  hour: number | null;
  freeFlowS: number;
  drivenS: number;
}

interface Sample {
  /** The logarithm, so that twice as slow weighs like twice as fast. */
  slowness: number;
  weight: number;
}

// Past twice or half the usual, a ride had a stop or was ended by mistake.
const OUTLIER = Math.log(2);
// No hour differs this much from the day, however few rides speak for it.
const BEYOND_ANY_HOUR = Math.log(4);
const ADJACENT_HOUR_WEIGHT = 0.5;
// An hour needs this many rides to count as much as the whole day's factor.
const RIDES_TO_TRUST = 15;

const weightOf = (samples: Sample[]) => sumOf(samples, ({ weight }) => weight);

const meanOf = (samples: Sample[]) =>
  sumOf(samples, ({ slowness, weight }) => slowness * weight) /
  weightOf(samples);

function withoutOutliers(samples: Sample[]): Sample[] {
  let toMedian = weightOf(samples) / 2;
  const median = samples
    .toSorted((a, b) => a.slowness - b.slowness)
    .find(({ weight }) => (toMedian -= weight) <= 0);
  return samples.filter(
    ({ slowness }) => median && Math.abs(slowness - median.slowness) < OUTLIER
  );
}

const samplesOf = (rides: TimedRide[], weigh: (ride: TimedRide) => number) =>
  withoutOutliers(
    rides
      .filter((ride) => weigh(ride) && ride.freeFlowS > 0 && ride.drivenS > 0)
      .map((ride) => ({
        slowness: Math.log(ride.drivenS / ride.freeFlowS),
        weight: weigh(ride),
      }))
  );

function weightAt(hour: number, ride: TimedRide): number {
  if (ride.hour === null) return 0;
  if (ride.hour === hour) return 1;
  return [1, 23].includes(Math.abs(ride.hour - hour))
    ? ADJACENT_HOUR_WEIGHT
    : 0;
}

/** One factor for the whole day. Undefined without rides. */
export function fitDayFactor(rides: TimedRide[]): number | undefined {
  const samples = samplesOf(rides, () => 1);
  return samples.length > 0 ? Math.exp(meanOf(samples)) : undefined;
}

/** 24 factors, none below 1. Undefined without rides. */
export function fitHourlyFactors(rides: TimedRide[]): number[] | undefined {
  const dayFactor = fitDayFactor(rides);
  if (dayFactor === undefined) return undefined;
  const day = { slowness: Math.log(dayFactor), weight: RIDES_TO_TRUST };
  return Array.from({ length: 24 }, (_, hour) => {
    const samples = samplesOf(rides, (ride) => weightAt(hour, ride)).filter(
      ({ slowness }) => Math.abs(slowness - day.slowness) < BEYOND_ANY_HOUR
    );
    const factor = Math.exp(meanOf([day, ...samples]));
    return Math.max(1, Math.round(factor * 100) / 100);
  });
}
