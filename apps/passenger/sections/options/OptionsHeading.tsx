// The heading over the fares, with the ride's length.
import { distanceText, durationText, type Measured } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '../../components/Txt';

export function OptionsHeading({ route }: { route?: Measured }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Txt kind="heading">{t('ride.choose')}</Txt>
      {route && (
        <Txt kind="secondary">
          {distanceText(route.distanceM)} · {durationText(route.durationS)}
        </Txt>
      )}
    </View>
  );
}
