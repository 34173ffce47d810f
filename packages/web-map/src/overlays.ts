// What only the console draws: boundaries, trails and many pickups at once.
import type { LatLng } from '@ohtli/contract';
import L from 'leaflet';

const drawnAs = (className: string) => ({ className, interactive: false });

export const outlineLayer = (rings: LatLng[][]) =>
  L.polygon(rings, drawnAs('map-outline'));

export const trailLayer = (trail: LatLng[]) =>
  L.polyline(trail, drawnAs('map-trail'));

export const pickupsLayer = (spots: LatLng[]) =>
  L.layerGroup(
    spots.map((spot) =>
      L.circleMarker(spot, { ...drawnAs('map-waiting'), radius: 8 })
    )
  );
