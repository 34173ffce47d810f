// The map in the system's theme, with room for a caption over its corner.
import { WebMap, type WebMapProps } from '@ohtli/web-map';
import { useSyncExternalStore, type ReactNode } from 'react';

const darkness = matchMedia('(prefers-color-scheme: dark)');

function onThemeChange(listener: () => void) {
  darkness.addEventListener('change', listener);
  return () => darkness.removeEventListener('change', listener);
}

type MapFrameProps = Omit<WebMapProps, 'serverUrl' | 'scheme'> & {
  caption?: ReactNode;
};

export function MapFrame({ caption, ...scene }: MapFrameProps) {
  const isDark = useSyncExternalStore(onThemeChange, () => darkness.matches);
  return (
    <div className="relative h-full min-h-96">
      <WebMap serverUrl="" scheme={isDark ? 'dark' : 'light'} {...scene} />
      {caption && (
        <div className="absolute left-4 top-4 rounded-full bg-card px-4 py-2 font-semibold shadow-soft">
          {caption}
        </div>
      )}
    </div>
  );
}
