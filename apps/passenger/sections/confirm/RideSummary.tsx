// What she is about to request, and what it costs.
import {
  distanceText,
  durationText,
  type PayMethod,
  type Quote,
} from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { PricePanel } from '../../components/PricePanel';
import { RouteStops } from '../../components/RouteStops';
import { Txt } from '../../components/Txt';
import { VehicleArt } from '../../components/VehicleArt';
import { methodName, vehicleName } from '../../utils/labels';

export function RideSummary({
  quote,
  method,
}: {
  quote: Quote;
  method?: PayMethod;
}) {
  const { t } = useTranslation();
  const terms = [method && methodName(method), t('ride.taxIncluded')];
  return (
    <Panel>
      <View className="flex-row items-center gap-3 border-b border-line pb-3">
        <VehicleArt code={quote.vehicleType.code} />
        <View className="flex-1">
          <Txt kind="strong">{vehicleName(quote.vehicleType)}</Txt>
          <Txt kind="secondary">
            {distanceText(quote.distanceM)} · {durationText(quote.durationS)}
          </Txt>
        </View>
      </View>
      <RouteStops ride={quote} />
      <PricePanel
        title={t('ride.fixedFare')}
        detail={terms.filter(Boolean).join(' · ')}
        centavos={quote.fare}
      />
    </Panel>
  );
}
