// Names for things that the server labels in Spanish, or not at all.
import {
  PARCEL_CODE,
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
export function methodName({
  kind,
  label,
  last4,
}: Omit<PayMethod, 'id'>): string {
  if (kind === 'cash' || kind === 'transfer') return t(`ride.${kind}`);
  return last4 ? `${label} •••• ${last4}` : label;
}

export const isParcel = ({
  vehicleType,
}: {
  vehicleType: VehicleTag;
}): boolean => vehicleType.code === PARCEL_CODE;

/** Options for `t` that pick a key's `_parcel` wording for a package. */
export const wordingFor = (ride: {
  vehicleType: VehicleTag;
}): { context?: 'parcel' } => (isParcel(ride) ? { context: 'parcel' } : {});

export const statusName = (trip: TripSummary): string =>
  t(`trip.status.${trip.status}`, wordingFor(trip));
