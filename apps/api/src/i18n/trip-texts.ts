// The text messages that tell her what became of a booking.
import { firstName, type Bilingual, type DriverPublic } from '@ohtli/contract';
import { oneLine } from './one-line';

export function bookingHasDriver(driver: DriverPublic): Bilingual {
  const name = firstName(driver.name);
  const car = oneLine(`${driver.vehicleMake} ${driver.vehicleColor}`);
  return {
    es: `Ohtli: ${name} va por ti en un ${car}, placas ${driver.plate}.`,
    en: `Ohtli: ${name} is on the way in a ${car}, plate ${driver.plate}.`,
  };
}

export const BOOKING_FAILED: Bilingual = {
  es: 'Ohtli: no encontramos conductor para tu viaje programado. No te cobramos nada.',
  en: 'Ohtli: we found no driver for your scheduled trip. You were not charged.',
};
