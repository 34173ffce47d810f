// The route that the fares are for.
import { decodeLine, type Point } from '@ohtli/contract';
import { useMemo } from 'react';
import { PageMap } from '../../layout/MapPage';

interface Props {
  ride: { pickup: Point; dropoff: Point };
  polyline?: string;
}

export function QuotedRouteMap({
  ride: { pickup, dropoff },
  polyline = '',
}: Props) {
  const route = useMemo(() => decodeLine(polyline), [polyline]);
  return (
    <PageMap
      frame={[pickup, dropoff, ...route]}
      frameKey={polyline}
      route={route}
      pickup={pickup}
      dropoff={dropoff}
    />
  );
}
