// The figures above her trips: how many, and the CO2 offset for them.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tripTotalsQuery } from '../../api/history';
import { Txt } from '../../components/Txt';

const figure = (value: number) =>
  value.toLocaleString('es-MX', { maximumFractionDigits: value < 100 ? 1 : 0 });

interface TileProps {
  value?: string;
  label: string;
  ground: string;
}

function FigureTile({ value = '–', label, ground }: TileProps) {
  return (
    <View accessible className={`grow rounded-choice px-4 py-3 ${ground}`}>
      <Txt kind="heading" role={undefined}>
        {value}
      </Txt>
      <Txt kind="secondary">{label}</Txt>
    </View>
  );
}

export function TripTotals() {
  const { t } = useTranslation();
  const { data: totals } = useQuery(tripTotalsQuery);
  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile
        ground="bg-tint"
        value={totals && figure(totals.trips)}
        label={t('history.trips', { count: totals?.trips ?? 0 })}
      />
      <FigureTile
        ground="bg-info-tint"
        value={totals && `${figure(totals.co2OffsetKg)} kg`}
        label={t('history.offset')}
      />
    </View>
  );
}
