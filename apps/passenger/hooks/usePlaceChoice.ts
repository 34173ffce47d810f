// What follows when she picks a place: as her pickup, as her destination, or to
// save it.
import type { Place, Point } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { savePlace } from '../api/places';
import { useRideDraft } from '../store/ride';
import type { PlacePurpose, Stop } from '../types/routes';
import { toastFailure } from '../utils/toast';
import { usePickup } from './usePickup';
import { useScreens } from './useScreens';

export function usePlaceChoice(purpose: PlacePurpose) {
  const screens = useScreens();
  const { resolve } = usePickup();
  const save = useMutation({ mutationFn: savePlace, onError: toastFailure });
  const search = (next: Stop) =>
    screens.navigate('Search', { stop: next }, { pop: true });

  async function choosePoint(point: Point) {
    if (purpose === 'pickup') {
      useRideDraft.setState({ pickup: point });
      search('dropoff');
    } else if (purpose === 'dropoff') {
      const pickup = await resolve().catch(toastFailure);
      if (pickup) screens.navigate('RideOptions', { pickup, dropoff: point });
      else search('pickup');
    } else {
      save.mutate(
        { ...purpose, point },
        { onSuccess: () => screens.popTo('SavedPlaces') }
      );
    }
  }

  function choosePlace(place: Place) {
    const { lat, lng, name } = place;
    if (place.approximate) screens.navigate('PickOnMap', { purpose, place });
    else void choosePoint({ lat, lng, address: name });
  }

  return { choosePoint, choosePlace, saving: save.isPending };
}
