// Draws a MapScene with Leaflet. It fills its positioned parent.
import 'leaflet/dist/leaflet.css';
import './web-map.css';
import type { LatLng } from '@ohtli/contract';
import { MAP_PALETTES, type MapScene, type Scheme } from '@ohtli/theme';
import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { CarLayer, prefersStillness } from './cars';
import { outlineLayer, pickupsLayer, trailLayer } from './overlays';
import { streetLayer } from './streets';

export interface WebMapProps extends MapScene {
  /** Where the tiles come from. Empty for the page's own origin. */
  serverUrl: string;
  scheme: Scheme;
  /** The rings of a city's boundary. */
  outline?: LatLng[][];
  /** Where a car really went. */
  trail?: LatLng[];
  /** Where passengers wait. */
  pickups?: LatLng[];
}

const MARGIN = 36;
const CLOSEST_FIT = 16;

/** Keeps a layer on the map for as long as it is the same layer. */
function useLayer(map: L.Map | undefined, layer: L.Layer | undefined) {
  useEffect(() => {
    if (!map || !layer) return;
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

function useMark(
  map: L.Map | undefined,
  className: string,
  { lat, lng }: Partial<LatLng> = {}
) {
  const mark = useMemo(() => {
    if (lat === undefined || lng === undefined) return undefined;
    const icon = L.divIcon({
      className: `map-mark ${className}`,
      iconSize: [20, 20],
    });
    return L.marker(
      { lat, lng },
      { icon, interactive: false, keyboard: false }
    );
  }, [className, lat, lng]);
  useLayer(map, mark);
}

const routeLayer = (route: LatLng[]) =>
  L.layerGroup(
    ['map-route-edge', 'map-route'].map((className) =>
      L.polyline(route, { className, interactive: false })
    )
  );

export function WebMap({
  serverUrl,
  scheme,
  route,
  cars,
  outline,
  trail,
  pickups,
  ...scene
}: WebMapProps) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const { top = 0, bottom = 0 } = scene.insets ?? {};
  const movedByHand = useRef(false);

  const reportCentre = useEffectEvent((moved: L.Map) => {
    if (!movedByHand.current) return;
    const { x, y } = moved.getSize();
    const { lat, lng } = moved.containerPointToLatLng([
      x / 2,
      (top + y - bottom) / 2,
    ]);
    scene.onMoved?.({ lat, lng });
  });

  const fit = useEffectEvent((fitted: L.Map, animate: boolean) => {
    if (
      scene.frame.length === 0 ||
      fitted.getSize().y <= top + bottom + 2 * MARGIN
    )
      return;
    fitted.fitBounds(L.latLngBounds(scene.frame), {
      paddingTopLeft: [MARGIN, top + MARGIN],
      paddingBottomRight: [MARGIN, bottom + MARGIN],
      maxZoom: CLOSEST_FIT,
      animate,
    });
    movedByHand.current = false;
  });

  const firstScene = useRef(scene);
  useEffect(() => {
    if (!element.current) return;
    const created = L.map(element.current, {
      center: firstScene.current.frame[0] ?? { lat: 0, lng: 0 },
      // A pin stays where she lets go of it.
      inertia: !firstScene.current.onMoved,
      zoom: CLOSEST_FIT,
      minZoom: 4,
      maxZoom: 18,
      zoomControl: false,
      // Leaflet ignores a new view that is asked for during a zoom animation.
      zoomAnimation: false,
      trackResize: false,
    });
    created.attributionControl.setPrefix(false);
    // Not at her first touch: that ends the camera's own move, which isn't hers.
    created.on(
      'dragstart zoomstart keydown',
      () => (movedByHand.current = true)
    );
    created.on('moveend', () => reportCentre(created));
    // A screen under another has no size until it is shown again.
    const resizes = new ResizeObserver(() => {
      if (!element.current?.clientHeight) return;
      created.invalidateSize();
      if (!movedByHand.current) fit(created, false);
    });
    resizes.observe(element.current);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  const hasFitted = useRef(false);
  useEffect(() => {
    if (!map) return;
    fit(map, hasFitted.current && !prefersStillness());
    hasFitted.current = true;
  }, [map, scene.frameKey, top, bottom]);

  useLayer(
    map,
    useMemo(() => streetLayer(serverUrl, scheme), [serverUrl, scheme])
  );
  useLayer(
    map,
    useMemo(() => route && routeLayer(route), [route])
  );
  useLayer(
    map,
    useMemo(() => outline && outlineLayer(outline), [outline])
  );
  useLayer(
    map,
    useMemo(() => trail && trailLayer(trail), [trail])
  );
  useLayer(
    map,
    useMemo(() => pickups && pickupsLayer(pickups), [pickups])
  );
  useMark(map, 'map-me', scene.me);
  useMark(map, 'map-pickup', scene.pickup);
  useMark(map, 'map-dropoff', scene.dropoff);

  const carLayer = useMemo(() => map && new CarLayer(map), [map]);
  useEffect(() => carLayer?.show(cars ?? []), [carLayer, cars]);

  const style = {
    background: MAP_PALETTES[scheme].land,
    '--covered': `${bottom}px`,
  } as CSSProperties;
  return <div ref={element} className="web-map" style={style} />;
}
