// Draws a MapScene with react-native-maps.
import type { LatLng } from '@ohtli/contract';
import type { MapScene } from '@ohtli/theme';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColours, useScheme } from '../../themes/useColours';
import { CarMarker, CENTRED } from './CarMarker';

const MARGINS = { top: 36, bottom: 36, left: 36, right: 36 };
// About 250 m each way, so that a single point isn't shown at rooftop level.
const LEAST_REACH = 0.0023;

const coordinateOf = ({ lat, lng }: LatLng) => ({
  latitude: lat,
  longitude: lng,
});

const surroundings = ({ lat, lng }: LatLng) =>
  [-LEAST_REACH, LEAST_REACH].map((reach) => ({
    lat: lat + reach,
    lng: lng + reach,
  }));

function Mark({ at, className }: { at?: LatLng; className: string }) {
  if (!at) return null;
  return (
    <Marker coordinate={coordinateOf(at)} anchor={CENTRED}>
      <View className={`h-5 w-5 border-[3px] border-card ${className}`} />
    </Marker>
  );
}

export function NativeMap({
  frame,
  frameKey,
  insets,
  onMoved,
  ...scene
}: MapScene) {
  const map = useRef<MapView>(null);
  const colours = useColours();
  const scheme = useScheme();
  const [ready, setReady] = useState(false);
  const [size, setSize] = useState<LayoutRectangle>();
  const movedByHand = useRef(false);
  const { top = 0, bottom = 0 } = insets ?? {};
  const safeTop = useSafeAreaInsets().top;
  // Apple's map keeps clear of the status bar by itself.
  const paddedTop = Platform.OS === 'ios' ? Math.max(0, top - safeTop) : top;

  const fit = useEffectEvent(() => {
    const [first] = frame;
    if (!first) return;
    movedByHand.current = false;
    // Both maps add `mapPadding` to this padding.
    map.current?.fitToCoordinates(
      [...frame, ...surroundings(first)].map(coordinateOf),
      { edgePadding: MARGINS }
    );
  });
  useEffect(() => {
    if (ready && size) fit();
  }, [ready, size, frameKey, top, bottom]);

  async function reportCentre() {
    if (!onMoved || !movedByHand.current || !size || !map.current) return;
    const middle = { x: size.width / 2, y: (top + size.height - bottom) / 2 };
    const { latitude, longitude } =
      await map.current.coordinateForPoint(middle);
    onMoved({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      // Keeps the camera and the provider's credit clear of the sheet.
      mapPadding={
        ready ? { top: paddedTop, bottom, left: 0, right: 0 } : undefined
      }
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onTouchStart={() => (movedByHand.current = true)}
      onRegionChangeComplete={reportCentre}
    >
      {scene.route && (
        <Polyline
          coordinates={scene.route.map(coordinateOf)}
          strokeColor={colours.action}
          strokeWidth={5}
        />
      )}
      <Mark at={scene.me} className="rounded-full bg-info" />
      <Mark at={scene.pickup} className="rounded-full bg-brand" />
      <Mark at={scene.dropoff} className="rounded bg-ink" />
      {scene.cars?.map((car) => (
        <CarMarker key={car.key} car={car} />
      ))}
    </MapView>
  );
}
