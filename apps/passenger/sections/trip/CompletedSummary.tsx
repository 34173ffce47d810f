// A finished trip at a glance: its route, its fare and its CO2.
import type { Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Panel } from '../../components/Panel';
import { PricePanel } from '../../components/PricePanel';
import { RouteStops } from '../../components/RouteStops';
import { Txt } from '../../components/Txt';
import { methodName, wordingFor } from '../../utils/labels';

export function CompletedHeading({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <Glyph name="checkmark-circle" size={56} colour="brand" />
      <Txt kind="title" className="text-center">
        {t('trip.finished', wordingFor(trip))}
      </Txt>
    </View>
  );
}

export function CompletedSummary({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <RouteStops ride={trip} />
      <PricePanel
        title={t('trip.total')}
        detail={`${methodName(trip.paymentMethod)} · ${t('ride.taxIncluded')}`}
        centavos={trip.fare}
      />
      <View className="flex-row items-center gap-3">
        <Glyph name="leaf" colour="action" />
        <Txt kind="secondary" className="flex-1">
          {t('trip.offset', { kg: trip.co2OffsetKg.toFixed(2) })}
        </Txt>
      </View>
    </Panel>
  );
}
