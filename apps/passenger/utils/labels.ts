// Names for things that the server labels in Spanish, or not at all.
import {
  isParcel,
  nameOfMethod,
  nameOfVehicle,
  type PayMethod,
  type TripSummary,
  type VehicleTag,
} from '@ohtli/contract';
import i18next, { t } from 'i18next';

const language = () => (i18next.language === 'en' ? 'en' : 'es');

export const vehicleName = (type: VehicleTag): string =>
  nameOfVehicle(type, language());

/** `Efectivo`, `Visa •••• 4242` */
export const methodName = (method: Omit<PayMethod, 'id'>): string =>
  nameOfMethod(method, language());

/** Options for `t` that pick a key's `_parcel` wording for a package. */
export const wordingFor = (ride: {
  vehicleType: VehicleTag;
}): { context?: 'parcel' } => (isParcel(ride) ? { context: 'parcel' } : {});

export const statusName = (trip: TripSummary): string =>
  t(`trip.status.${trip.status}`, wordingFor(trip));
