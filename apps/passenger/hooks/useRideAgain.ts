// Opens today's fares for the same ride as an earlier trip.
import { parcelDetails, type TripSummary } from '@ohtli/contract';
import { useRideDraft } from '../store/ride';
import { useScreens } from './useScreens';

export function useRideAgain(trip: TripSummary): () => void {
  const screens = useScreens();
  const { pickup, dropoff, vehicleType, paymentMethodId } = trip;
  return () => {
    useRideDraft.setState({ paymentMethodId, scheduledFor: null });
    screens.startOver('RideOptions', {
      pickup,
      dropoff,
      vehicleCode: vehicleType.code,
      parcel: parcelDetails.safeParse(trip).data,
    });
  };
}
