// Things that happened, in order, down a line.
import type { ReactNode } from 'react';
import { TwoLines } from './TwoLines';

interface Step {
  main: ReactNode;
  under: ReactNode;
  beside: ReactNode;
}

export function Steps({ steps }: { steps: Step[] }) {
  return (
    <ol>
      {steps.map(({ beside, ...lines }, index) => (
        <li
          key={index}
          className="group relative flex justify-between gap-4 pb-4 pl-6 last:pb-0"
        >
          <span className="absolute left-1 top-2 h-full w-0.5 bg-line group-last:hidden" />
          <span className="absolute left-0 top-[5px] size-2.5 rounded-full bg-brand" />
          <TwoLines {...lines} />
          <span className="whitespace-nowrap tabular-nums text-muted">
            {beside}
          </span>
        </li>
      ))}
    </ol>
  );
}
