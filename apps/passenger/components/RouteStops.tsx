// A ride's two ends, drawn as dot, line, square.
import type { Point } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from './Txt';

export function RouteRail() {
  return (
    <View className="items-center gap-1 py-4">
      <View className="h-3 w-3 rounded-full bg-brand" />
      <View className="w-0.5 flex-1 bg-line" />
      <View className="h-3 w-3 rounded-sm bg-ink" />
    </View>
  );
}

export function RouteStops({
  ride,
}: {
  ride: { pickup: Point; dropoff: Point };
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-4">
      <RouteRail />
      <View className="flex-1 gap-3">
        {(['pickup', 'dropoff'] as const).map((stop) => (
          <View key={stop}>
            <Txt kind="label">{t(`ride.${stop}`)}</Txt>
            <Txt kind="strong" numberOfLines={2}>
              {ride[stop].address}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}
