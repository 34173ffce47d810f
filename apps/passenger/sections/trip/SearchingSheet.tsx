// While a driver is sought.
import { secondsBetween, WAITS, type Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { RouteStops } from '../../components/RouteStops';
import { Txt } from '../../components/Txt';
import { useServerNow } from '../../hooks/useServerNow';
import { countdownText } from '../../utils/countdown';
import { FareLine } from './FareLine';
import { SearchPulse } from './SearchPulse';

function TimeLeft({ since }: { since: string }) {
  const { t } = useTranslation();
  const waitedS = Math.max(0, secondsBetween(since, useServerNow()));
  return (
    <Txt kind="secondary">
      {t('trip.searchLeft', { time: countdownText(WAITS.search - waitedS) })}
    </Txt>
  );
}

export function SearchingSheet({
  trip,
  onCancel,
}: {
  trip: Trip;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Txt kind="heading" aria-live="polite">
            {t('trip.searching')}
          </Txt>
          {trip.searchingAt !== null && <TimeLeft since={trip.searchingAt} />}
        </View>
        <SearchPulse code={trip.vehicleType.code} />
      </View>
      {trip.driverCancellations > 0 && (
        <Notice
          look="info"
          icon="swap-horizontal"
          text={t('trip.searchingAgain')}
        />
      )}
      <RouteStops ride={trip} />
      <FareLine trip={trip} />
      <ActionButton
        look="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
