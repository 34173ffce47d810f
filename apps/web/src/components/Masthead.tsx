// The logo and name at the top of every page.
import { LOGO_SVG } from '@ohtli/theme';
import type { ReactNode } from 'react';

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

export function Masthead({ children }: { children?: ReactNode }) {
  return (
    <header className="flex min-h-14 items-center gap-3 border-b border-line bg-card px-5 py-2">
      <img src={LOGO_URL} alt="" className="size-8" />
      <span className="mr-auto text-lead font-bold">Ohtli</span>
      {children}
    </header>
  );
}
