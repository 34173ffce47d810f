// Rings that spread from the vehicle while a driver is sought.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { VehicleArt } from '../../components/VehicleArt';

function Ring({ beat, lead }: { beat: SharedValue<number>; lead: number }) {
  const spreading = useAnimatedStyle(() => {
    const age = (beat.value + lead) % 1;
    return { opacity: 0.4 * (1 - age), transform: [{ scale: 0.5 + age / 2 }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, spreading]}>
      <View className="flex-1 rounded-full bg-brand" />
    </Animated.View>
  );
}

export function SearchPulse({ code }: { code: string }) {
  const beat = useSharedValue(0);
  // With reduced motion, Reanimated leaves the rings standing still.
  useEffect(
    () =>
      beat.set(
        withRepeat(withTiming(1, { duration: 2400, easing: Easing.linear }), -1)
      ),
    [beat]
  );
  return (
    <View aria-hidden className="h-24 w-24 items-center justify-center">
      {[0, 1 / 3, 2 / 3].map((lead) => (
        <Ring key={lead} beat={beat} lead={lead} />
      ))}
      <View className="h-14 w-14 items-center justify-center rounded-full bg-card">
        <VehicleArt code={code} width={42} />
      </View>
    </View>
  );
}
