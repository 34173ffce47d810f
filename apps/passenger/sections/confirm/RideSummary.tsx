// What she is about to request, and what it costs.
import {
  distanceText,
  durationText,
  type Parcel,
  type PayMethod,
  type Quote,
} from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { PricePanel } from '../../components/PricePanel';
import { BookedTime, ParcelRecipient } from '../../components/RideParticulars';
import { RouteStops } from '../../components/RouteStops';
import { Txt } from '../../components/Txt';
import { VehicleArt } from '../../components/VehicleArt';
import { methodName, vehicleName } from '../../utils/labels';

interface Props {
  quote: Quote;
  method?: PayMethod;
  parcel?: Parcel;
}

export function RideSummary({ quote, method, parcel }: Props) {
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
      <BookedTime ride={quote} />
      <RouteStops ride={quote} />
      <ParcelRecipient parcel={parcel} />
      <PricePanel
        title={t('ride.fixedFare')}
        detail={terms.filter(Boolean).join(' · ')}
        centavos={quote.fare}
      />
    </Panel>
  );
}
