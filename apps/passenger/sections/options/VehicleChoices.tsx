// One row for each vehicle type, with its fare and how soon it can come.
import {
  addSeconds,
  durationText,
  isParcel,
  pesos,
  type Quote,
} from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Glyph } from '../../components/Glyph';
import { Pill } from '../../components/Pill';
import { Signpost } from '../../components/Signpost';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { VehicleArt } from '../../components/VehicleArt';
import { useServerNow } from '../../hooks/useServerNow';
import { clockText } from '../../utils/city-time';
import { vehicleName, wordingFor } from '../../utils/labels';

function useTiming(quote: Quote): string {
  const { t } = useTranslation();
  const now = useServerNow(20_000);
  const { scheduledFor, etaS, durationS, utcOffsetMin } = quote;
  const time = clockText(
    addSeconds(scheduledFor ?? now, (etaS ?? 0) + durationS),
    utcOffsetMin
  );
  if (scheduledFor) return t('ride.arrival', { time, ...wordingFor(quote) });
  if (etaS === null) return t('ride.noCarsNear');
  return t('ride.eta', {
    wait: durationText(etaS),
    time,
    ...wordingFor(quote),
  });
}

function VehicleRow({
  quote,
  chosen,
  onPress,
}: {
  quote: Quote;
  chosen: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { code, seats } = quote.vehicleType;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-choice border-2 px-3 py-1.5 ${chosen ? 'border-brand bg-tint' : 'border-line'}`}
    >
      <VehicleArt code={code} width={60} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Txt kind="strong" numberOfLines={1} className="mr-1 shrink">
            {vehicleName(quote.vehicleType)}
          </Txt>
          {seats > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('ride.seats', { seats })}
              className="flex-row items-center gap-0.5"
            >
              <Glyph name="person" size={12} colour="muted" />
              <Txt kind="secondary">{seats}</Txt>
            </View>
          )}
          <Txt kind="lead" className="ml-auto pl-2">
            {pesos(quote.fare)}
          </Txt>
        </View>
        <Txt kind="secondary">{useTiming(quote)}</Txt>
        <Pill icon="leaf" label={t('ride.carbonNeutral')} />
      </View>
    </Tap>
  );
}

interface Props {
  quotes: Quote[];
  chosen?: Quote;
  onChoose: (quote: Quote) => void;
}

export function VehicleChoices({ quotes, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  if (quotes.length === 0) {
    return (
      <Signpost
        icon="car"
        title={t('ride.noVehicles')}
        text={t('ride.noVehiclesHint')}
      />
    );
  }

  // A package's form needs the room that the other rows take.
  const firstRide = quotes.find((quote) => !isParcel(quote));
  const folded = chosen && isParcel(chosen);
  return (
    <View>
      <View role="radiogroup" aria-label={t('ride.choose')} className="gap-2">
        {(folded ? [chosen] : quotes).map((quote) => (
          <VehicleRow
            key={quote.vehicleTypeId}
            quote={quote}
            chosen={quote === chosen}
            onPress={() => onChoose(quote)}
          />
        ))}
      </View>
      {folded && firstRide && (
        <ActionButton
          look="link"
          label={t('ride.otherVehicles')}
          onPress={() => onChoose(firstRide)}
        />
      )}
    </View>
  );
}
