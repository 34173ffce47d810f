// The driver and the car to look for.
import type { TripSummary } from '@ohtli/contract';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';
import { vehicleName } from '../../utils/labels';

export function DriverRow({
  trip: { driver, vehicleType },
}: {
  trip: TripSummary;
}) {
  const { t } = useTranslation();
  if (!driver) return null;
  const rating = driver.rating.toFixed(1);
  return (
    <View className="flex-row items-center gap-3 py-1">
      {/* The initial shows until the photo covers it, and if it never does. */}
      <View
        aria-hidden
        className="h-[52px] w-[52px] items-center justify-center overflow-hidden rounded-full bg-action"
      >
        <Txt kind="lead" tone="on-action">
          {[...driver.name][0]}
        </Txt>
        <Image
          source={driver.photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Txt kind="strong" numberOfLines={2} className="shrink">
            {driver.name}
          </Txt>
          <View
            accessible
            role="img"
            aria-label={t('trip.driverRating', { rating })}
            className="flex-row items-center gap-0.5"
          >
            <Glyph name="star" size={13} colour="warning" />
            <Txt kind="secondary">{rating}</Txt>
          </View>
        </View>
        <Txt kind="secondary">
          {vehicleName(vehicleType)} · {driver.vehicleMake}{' '}
          {driver.vehicleColor}
        </Txt>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('trip.plate', { plate: driver.plate })}
        className="rounded-lg border-2 border-ink px-2 py-1"
      >
        <Txt kind="lead">{driver.plate}</Txt>
      </View>
    </View>
  );
}
