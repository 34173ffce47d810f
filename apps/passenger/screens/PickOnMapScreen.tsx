// She moves the map under a pin, to give an exact point.
import type { LatLng } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { placeAtQuery } from '../api/places';
import { ActionButton } from '../components/ActionButton';
import { BackTile } from '../components/BackTile';
import { usePickup } from '../hooks/usePickup';
import { usePlaceChoice } from '../hooks/usePlaceChoice';
import { MapPage } from '../layout/MapPage';
import { PinMap, PinnedPlace } from '../sections/search/Pin';
import type { ScreenProps } from '../types/routes';
import { ZOCALO } from '../utils/map-frames';

export function PickOnMapScreen({ route }: ScreenProps<'PickOnMap'>) {
  const { t } = useTranslation();
  const { purpose, place: typed } = route.params;
  const { choosePoint, saving } = usePlaceChoice(purpose);
  const { spot, outside } = usePickup();
  const [pin, setPin] = useState<LatLng>(
    typed ?? (outside ? undefined : spot) ?? ZOCALO
  );
  const { data: place, error } = useQuery(placeAtQuery(pin));
  const address = place && (typed ?? place).name;

  return (
    <MapPage
      map={<PinMap pin={pin} onMoved={setPin} />}
      controls={<BackTile />}
      actions={
        <ActionButton
          label={t(
            typeof purpose === 'string'
              ? `search.confirm.${purpose}`
              : 'places.confirm'
          )}
          busy={saving}
          disabled={!address}
          onPress={() =>
            address && choosePoint({ lat: pin.lat, lng: pin.lng, address })
          }
        />
      }
    >
      <PinnedPlace place={place} typed={typed} error={error} />
    </MapPage>
  );
}
