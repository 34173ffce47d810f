// One scale for every kind of result: match, prominence and nearness.

export interface Fit {
  /** How much of what she typed the place accounts for, up to 1. */
  explains: number;
  /** How much of its name she typed, up to 1. */
  covered: number;
}

const WHOLE_NAME = 0.25;
const PROMINENCE = 0.25;

// One pull tells districts apart, and the other tells cities apart.
const pull = (metres: number, halvedAtM: number) =>
  1 / (1 + metres / halvedAtM);
const nearness = (metres: number) =>
  0.2 * pull(metres, 8000) + 0.15 * pull(metres, 100_000);

export const scoreOf = (
  { explains, covered }: Fit,
  prominence: number,
  metres: number
): number =>
  explains * (1 - WHOLE_NAME * (1 - covered)) +
  PROMINENCE * prominence +
  nearness(metres);

/** Added for lying in or by the colonia or postcode that she gave. */
export const areaBonus = (metres: number) => 0.3 * pull(metres, 1500);

/** A result that explains less than this is noise. */
export const LEAST_EXPLAINED = 0.35;
const BEHIND_THE_BEST = 0.3;

/** Best first, less those that fit much worse than another. */
export function shortlist<Found extends Fit & { score: number }>(
  found: Found[]
): Found[] {
  const best = Math.max(...found.map(({ explains }) => explains));
  return found
    .filter(({ explains }) => explains > best - BEHIND_THE_BEST)
    .sort((a, b) => b.score - a.score);
}
