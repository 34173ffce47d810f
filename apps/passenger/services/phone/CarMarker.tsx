// A car on the phone's map. It glides, and turns the short way round.
import { shortestTurn } from '@ohtli/contract';
import { CAR_SIZE, CAR_SVG, glideMs, type MapCar } from '@ohtli/theme';
import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { MarkerAnimated } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

export const CENTRED = { x: 0.5, y: 0.5 };

export function CarMarker({ car: { lat, lng, heading } }: { car: MapCar }) {
  const still = useReducedMotion();
  const [{ latitude, longitude, rotation }] = useState(() => ({
    latitude: new Animated.Value(lat),
    longitude: new Animated.Value(lng),
    rotation: new Animated.Value(heading),
  }));
  const last = useRef({ heading, at: 0 });

  useEffect(() => {
    const at = Date.now();
    const glide = still ? 0 : glideMs(at - last.current.at);
    const turned =
      last.current.heading + shortestTurn(last.current.heading, heading);
    last.current = { heading: turned, at };
    const move = (value: Animated.Value, toValue: number, duration: number) =>
      Animated.timing(value, {
        toValue,
        duration,
        easing: Easing.linear,
        useNativeDriver: false,
      });
    const moving = Animated.parallel([
      move(latitude, lat, glide),
      move(longitude, lng, glide),
      move(rotation, turned, glide / 3),
    ]);
    moving.start();
    return () => moving.stop();
  }, [lat, lng, heading, still, latitude, longitude, rotation]);

  // Google's map rotates a marker itself. On Apple's, its view must turn.
  const rotate = rotation.interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });
  const onApple = Platform.OS === 'ios';
  return (
    <MarkerAnimated
      testID="map-car"
      flat
      anchor={CENTRED}
      coordinate={{ latitude, longitude }}
      rotation={onApple ? 0 : rotation}
      zIndex={2}
    >
      <Animated.View style={onApple && { transform: [{ rotate }] }}>
        <SvgXml xml={CAR_SVG} width={CAR_SIZE} height={CAR_SIZE} />
      </Animated.View>
    </MarkerAnimated>
  );
}
