// A main line over a quieter one.
import type { ReactNode } from 'react';

export function TwoLines({
  main,
  under,
}: {
  main: ReactNode;
  under: ReactNode;
}) {
  return (
    <span className="block min-w-0">
      <span className="block font-semibold">{main}</span>
      <span className="block text-caption font-normal text-muted">{under}</span>
    </span>
  );
}
