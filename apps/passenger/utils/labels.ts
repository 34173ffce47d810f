// Names for things that the server labels in Spanish, or not at all.
import {
  nameOfMethod,
  isParcel,
  type PayMethod,
  type TripSummary,
  type VehicleTag,
} from '@ohtli/contract';
import i18next, { t } from 'i18next';

const ENGLISH_VEHICLES: Partial<Record<string, string>> = {
  car: 'Car',
  van: 'Van',
  foreigner: 'Foreigner',
  parcel: 'Parcel',
  executive: 'Executive',
};

export const vehicleName = ({ code, label }: VehicleTag): string =>
  (i18next.language === 'en' && ENGLISH_VEHICLES[code]) || label;

/** `Efectivo`, `Visa •••• 4242` */
export const methodName = (method: Omit<PayMethod, 'id'>): string =>
  nameOfMethod(method, i18next.language === 'en' ? 'en' : 'es');

/** Options for `t` that pick a key's `_parcel` wording for a package. */
export const wordingFor = (ride: {
  vehicleType: VehicleTag;
}): { context?: 'parcel' } => (isParcel(ride) ? { context: 'parcel' } : {});

export const statusName = (trip: TripSummary): string =>
  t(`trip.status.${trip.status}`, wordingFor(trip));
