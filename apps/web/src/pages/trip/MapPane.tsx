// The map's place. Its code loads only once there is something to draw, and if
// that fails the rest of the page stands.
import type { SharedTrip } from '@ohtli/contract';
import { car, cube } from 'ionicons/icons';
import { lazy, Suspense, type ComponentType } from 'react';
import { Glyph } from '../../components/Glyph';
import { WORDS } from './words';

const CarMap = lazy<ComponentType<{ trip: SharedTrip }>>(() =>
  import('./CarMap').catch(() => ({ default: () => null }))
);

export function MapPane({ trip }: { trip?: SharedTrip }) {
  return (
    <section
      aria-label={WORDS.map}
      className="relative grid min-h-64 flex-1 place-items-center bg-well"
    >
      <Glyph
        icon={trip?.parcel ? cube : car}
        className="size-16 text-muted/30"
      />
      <Suspense>
        {(trip?.position ?? trip?.passengerPosition) && <CarMap trip={trip} />}
      </Suspense>
    </section>
  );
}
