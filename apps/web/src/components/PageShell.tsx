// A page that is one column: a title and what follows it, on a card.
import type { ReactNode } from 'react';
import { Masthead } from './Masthead';

interface Props {
  title: string;
  /** Shown above the title. */
  emblem?: ReactNode;
  children?: ReactNode;
}

export function PageShell({ title, emblem, children }: Props) {
  return (
    <>
      <Masthead />
      <main className="mx-auto max-w-xl p-5">
        <div className="flex flex-col gap-4 rounded-card bg-card p-5 shadow-soft sm:p-8">
          {emblem}
          <h1 className="text-title font-bold">{title}</h1>
          {children}
        </div>
      </main>
    </>
  );
}
