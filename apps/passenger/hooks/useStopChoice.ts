// What follows when she picks a place as her pickup or her destination.
import type { Place, Point } from '@ohtli/contract';
import { useRideDraft } from '../store/ride';
import type { Stop } from '../types/routes';
import { toastFailure } from '../utils/toast';
import { usePickup } from './usePickup';
import { useScreens } from './useScreens';

export function useStopChoice(stop: Stop) {
  const screens = useScreens();
  const { resolve } = usePickup();
  const search = (next: Stop) =>
    screens.navigate('Search', { stop: next }, { pop: true });

  async function choosePoint(point: Point) {
    if (stop === 'pickup') {
      useRideDraft.setState({ pickup: point });
      return search('dropoff');
    }
    const pickup = await resolve().catch(toastFailure);
    if (pickup) screens.navigate('RideOptions', { pickup, dropoff: point });
    else search('pickup');
  }

  function choosePlace(place: Place) {
    const { lat, lng, name } = place;
    if (place.approximate) screens.navigate('PickOnMap', { stop, place });
    else void choosePoint({ lat, lng, address: name });
  }

  return { choosePoint, choosePlace };
}
