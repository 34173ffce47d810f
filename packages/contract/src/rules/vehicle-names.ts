// An operator labels vehicle types in Spanish. The usual ones have English names.
import type { VehicleTag } from '../schemas/cities';
import type { Lang } from './languages';

const ENGLISH_VEHICLES: Partial<Record<string, string>> = {
  car: 'Car',
  van: 'Van',
  foreigner: 'Foreigner',
  parcel: 'Parcel',
  executive: 'Executive',
};

export const nameOfVehicle = (
  { code, label }: VehicleTag,
  language: Lang
): string => (language === 'en' && ENGLISH_VEHICLES[code]) || label;
