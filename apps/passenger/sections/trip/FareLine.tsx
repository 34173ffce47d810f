// A reminder of what she pays, and how.
import { pesos, type Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';
import { methodName } from '../../utils/labels';

export function FareLine({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Glyph name="wallet-outline" />
      <Txt kind="secondary" className="flex-1">
        {methodName(trip.paymentMethod)} · {t('ride.fixedFare')}
      </Txt>
      <Txt kind="lead">{pesos(trip.fare)}</Txt>
    </View>
  );
}
