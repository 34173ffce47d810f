// How a trip's total was made up. It needs only the trip, so it shows offline.
import {
  exactPesos,
  IVA_PERCENT,
  receiptOf,
  type TripSummary,
} from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { PricePanel } from '../../components/PricePanel';
import { Txt } from '../../components/Txt';
import { currentLanguage } from '../../store/language';
import { methodName } from '../../utils/labels';

function Line({ name, value }: { name: string; value: string }) {
  return (
    <View accessible className="flex-row gap-3">
      <Txt tone="muted" className="flex-1">
        {name}
      </Txt>
      <Txt>{value}</Txt>
    </View>
  );
}

interface Props {
  trip: TripSummary;
  method: TripSummary['paymentMethod'];
}

export function TripReceipt({ trip, method }: Props) {
  const { t } = useTranslation();
  const { lines, total, iva } = receiptOf(trip);
  if (total === 0) return null;
  return (
    <Panel title={t('payments.receipt')}>
      {lines.map(({ name, amount }) => (
        <Line
          key={name.en}
          name={name[currentLanguage()]}
          value={exactPesos(amount)}
        />
      ))}
      <PricePanel
        title={t('trip.total')}
        detail={methodName(method)}
        centavos={total}
      />
      <Line
        name={`${t('ride.taxIncluded')} (${IVA_PERCENT}%)`}
        value={exactPesos(iva)}
      />
      {trip.status === 'completed' && (
        <Line
          name={t('payments.co2')}
          value={`${trip.co2OffsetKg.toFixed(2)} kg`}
        />
      )}
      <Txt kind="secondary">{t('payments.notAnInvoice')}</Txt>
    </Panel>
  );
}
