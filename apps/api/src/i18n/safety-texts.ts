// The text messages of sharing and safety: to her people, and to her.
import {
  firstName,
  type Bilingual,
  type CheckInReason,
  type DriverPublic,
  type LinkOrigin,
} from '@ohtli/contract';
import { oneLine } from './one-line';

/** Only letters, so that no one can text a stranger a link as her own name. */
function senderOf(name: string): Bilingual {
  const [letters] = /[\p{L}\p{M}'’-]{1,30}/u.exec(firstName(name)) ?? [];
  return { es: letters ?? 'Alguien', en: letters ?? 'Someone' };
}

export function vehicleText(driver: DriverPublic): Bilingual {
  const car = oneLine(`${driver.vehicleMake} ${driver.vehicleColor}`);
  return {
    es: `${car}, placas ${driver.plate}`,
    en: `${car}, plate ${driver.plate}`,
  };
}

/** The link follows it. */
export function linkText(
  origin: LinkOrigin,
  passengerName: string,
  driver: DriverPublic | null
): Bilingual {
  const she = senderOf(passengerName);
  if (origin === 'recipient') {
    return {
      es: `Ohtli: ${she.es} te envió un paquete. Síguelo en vivo:`,
      en: `Ohtli: ${she.en} sent you a package. Follow it live:`,
    };
  }
  if (origin === 'emergency') {
    const car = driver && vehicleText(driver);
    return {
      es: `Ohtli: EMERGENCIA. ${she.es} pidió ayuda en su viaje.${car ? ` ${car.es}.` : ''}`,
      en: `Ohtli: EMERGENCY. ${she.en} asked for help on a trip.${car ? ` ${car.en}.` : ''}`,
    };
  }
  return {
    es: `Ohtli: ${she.es} comparte su viaje contigo. Puedes verlo en vivo:`,
    en: `Ohtli: ${she.en} is sharing a trip with you. Follow it live:`,
  };
}

export function driverArrivedText(driver: DriverPublic): Bilingual {
  const name = firstName(driver.name);
  const car = vehicleText(driver);
  return {
    es: `Ohtli: ${name} ya llegó por ti. ${car.es}.`,
    en: `Ohtli: ${name} has arrived. ${car.en}.`,
  };
}

export const CHECK_IN_TEXTS: Record<CheckInReason, Bilingual> = {
  watcher: {
    es: 'Ohtli: quien sigue tu viaje pregunta: ¿Todo bien? Abre la app para responder.',
    en: 'Ohtli: someone following your trip asks: Is everything OK? Open the app to answer.',
  },
  off_route: {
    es: 'Ohtli: tu auto salió de la ruta. ¿Todo bien? Responde en la app en 3 minutos o avisaremos a nuestro equipo.',
    en: 'Ohtli: your car left its route. Is everything OK? Answer in the app within 3 minutes or we will alert our team.',
  },
  standstill: {
    es: 'Ohtli: tu auto lleva un rato detenido. ¿Todo bien? Responde en la app en 3 minutos o avisaremos a nuestro equipo.',
    en: 'Ohtli: your car has been stopped for a while. Is everything OK? Answer in the app within 3 minutes or we will alert our team.',
  },
};

export const ARRIVAL_REMINDER: Bilingual = {
  es: 'Ohtli: quien sigue tu viaje espera saber de ti. Abre la app y toca "Llegué bien".',
  en: 'Ohtli: someone following your trip is waiting to hear from you. Open the app and tap "I arrived safely".',
};
