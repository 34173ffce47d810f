// A card, with a heading and its actions if it has them.
import type { ReactNode } from 'react';

interface PanelProps {
  title?: string;
  actions?: ReactNode;
  /** The content runs to the card's edges, as a table or a map does. */
  flush?: boolean;
  children: ReactNode;
}

export function Panel({ title, actions, flush, children }: PanelProps) {
  return (
    <section
      aria-label={title}
      className="min-w-0 overflow-hidden rounded-card bg-card shadow-soft"
    >
      {title && (
        <header className="flex min-h-14 flex-wrap items-center justify-between gap-x-4 gap-y-2 px-5 pb-2 pt-3">
          <h2 className="text-body font-bold">{title}</h2>
          <div className="flex flex-wrap items-center gap-2">{actions}</div>
        </header>
      )}
      {flush ? (
        children
      ) : (
        <div className="space-y-4 px-5 pb-5 first:pt-5">{children}</div>
      )}
    </section>
  );
}
