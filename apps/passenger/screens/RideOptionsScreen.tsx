// A fixed fare for each vehicle type, and how she will pay.
import { pesos } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { BackTile } from '../components/BackTile';
import { Loaded } from '../components/Loaded';
import { OfflineNotice } from '../components/OfflineNotice';
import { Skeleton } from '../components/Skeleton';
import { useRideOptions } from '../hooks/useRideOptions';
import { MapPage } from '../layout/MapPage';
import { WhenSwitch } from '../sections/booking/WhenSwitch';
import { OptionsHeading } from '../sections/options/OptionsHeading';
import { ParcelFields } from '../sections/options/ParcelFields';
import { PayMethodSwitch } from '../sections/options/PayMethodSwitch';
import { QuotedRouteMap } from '../sections/options/QuotedRouteMap';
import { VehicleChoices } from '../sections/options/VehicleChoices';
import type { ScreenProps } from '../types/routes';

export function RideOptionsScreen({
  route: { params: ride },
}: ScreenProps<'RideOptions'>) {
  const { t } = useTranslation();
  const {
    fares,
    city,
    quote,
    choose,
    ready,
    proceed,
    sendsParcel,
    parcelForm,
  } = useRideOptions(ride);
  const route = fares.data?.route;

  return (
    <MapPage
      map={<QuotedRouteMap ride={ride} polyline={route?.polyline} />}
      tall={sendsParcel}
      controls={<BackTile />}
      actions={
        <>
          <View className="flex-row justify-between gap-2">
            <PayMethodSwitch city={city} />
            <WhenSwitch unset="schedule" city={city} />
          </View>
          <ActionButton
            label={
              quote
                ? `${t('common.continue')} · ${pesos(quote.fare)}`
                : t('common.continue')
            }
            disabled={!ready}
            onPress={proceed}
          />
        </>
      }
    >
      <OptionsHeading route={route} />
      {route && <OfflineNotice text={t('home.offline')} />}
      <Loaded query={fares} skeleton={<Skeleton count={4} height={78} />}>
        {({ quotes }) => (
          <VehicleChoices quotes={quotes} chosen={quote} onChoose={choose} />
        )}
      </Loaded>
      {sendsParcel && <ParcelFields form={parcelForm} />}
    </MapPage>
  );
}
