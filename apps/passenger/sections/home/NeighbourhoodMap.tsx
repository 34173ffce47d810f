// The map around her pickup, with the free cars on it.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { nearbyCarsQuery } from '../../api/places';
import { usePickup } from '../../hooks/usePickup';
import { PageMap } from '../../layout/MapPage';
import { useWhereabouts } from '../../store/whereabouts';
import { CENTRAL_MEXICO_CITY } from '../../utils/map-frames';

export function NeighbourhoodMap({ recentred }: { recentred: number }) {
  const { spot, chosen, city } = usePickup();
  const here = useWhereabouts(({ lately }) => lately);
  const cars = useQuery({
    ...nearbyCarsQuery(spot),
    enabled: useIsFocused() && !!city,
  });
  return (
    <PageMap
      frame={spot ? [spot] : CENTRAL_MEXICO_CITY}
      // The camera follows her from block to block, not from step to step.
      frameKey={[recentred, spot?.lat.toFixed(3), spot?.lng.toFixed(3)].join()}
      me={here}
      pickup={chosen ?? undefined}
      cars={city && !cars.error ? cars.data : undefined}
    />
  );
}
