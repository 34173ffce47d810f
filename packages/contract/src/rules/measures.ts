// Distances and waits as people read them, the same in both languages.

/** `850 m`, `3.9 km` */
export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** `3 min`, `1 h 5 min`. Never less than a minute. */
export function durationText(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return `${minutes} min`;
  const rest = minutes % 60;
  return `${(minutes - rest) / 60} h${rest ? ` ${rest} min` : ''}`;
}
