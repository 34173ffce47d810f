// Labelled values. One with no value is left out.
import type { ReactNode } from 'react';

export function Facts({
  facts,
}: {
  facts: [label: string, value: ReactNode][];
}) {
  return (
    <dl className="divide-y divide-line">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div
            key={label}
            className="flex justify-between gap-6 py-2.5 first:pt-0 last:pb-0"
          >
            <dt className="shrink-0 text-muted">{label}</dt>
            <dd className="min-w-0 text-right font-medium">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
