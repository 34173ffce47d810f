// Everything that the shared trip's page says.
import { durationText, secondsBetween, type Moment } from '@ohtli/contract';
import { inPageLanguage, language } from '../../language';

export const WORDS = inPageLanguage({
  es: {
    title: 'Viaje compartido',
    loading: 'Cargando el viaje',
    map: 'Mapa del viaje',
    someone: 'Tu contacto',
    tripOf: (name: string) => `Viaje de ${name}`,
    parcelFrom: (name: string) => `Paquete de ${name}`,
    ago: (span: string) => `hace ${span}`,
    live: 'En vivo',
    lastSignal: 'Última señal',
    reconnecting: 'Reconectando…',
    link_expired: {
      title: 'El viaje terminó',
      detail: 'Un enlace deja de funcionar una hora después del viaje.',
    },
    link_unavailable: {
      title: 'Este enlace no está disponible',
      detail: 'Revisa que esté completo, o pide uno nuevo a quien te lo envió.',
    },
    unreachable: {
      title: 'No pudimos cargar el viaje',
      detail: 'Revisa tu conexión. Seguimos intentando.',
    },
    retry: 'Reintentar',
    ride: {
      scheduled: 'Viaje programado',
      searching: 'Buscando conductor',
      driver_assigned: 'Su auto va en camino',
      driver_arrived: 'Su auto ya llegó',
      in_progress: 'Va en camino',
      completed: 'Esperando su confirmación',
      cancelled: 'El viaje se canceló',
      no_driver: 'No encontramos conductor',
    },
    parcel: {
      scheduled: 'Envío programado',
      searching: 'Buscando conductor',
      driver_assigned: 'Van por el paquete',
      driver_arrived: 'Recogiendo el paquete',
      in_progress: 'El paquete va en camino',
      completed: 'El paquete llegó',
      cancelled: 'El envío se canceló',
      no_driver: 'No encontramos conductor',
    },
    pickupAround: (time: string) => `Llega al punto de partida: ${time}`,
    arrivalAround: (time: string) => `Llegada estimada: ${time}`,
    rating: 'Calificación',
    plate: 'Placas',
    arrived: (name: string) => `${name} llegó bien`,
    driverEnded: 'El conductor terminó el viaje',
    confirmed: (name: string) => `${name} confirmó que llegó`,
    notConfirmed: (name: string) => `${name} aún no confirma que llegó`,
    stillWaiting: (name: string) =>
      `Seguimos esperando a que ${name} confirme que llegó`,
    asked: 'Le preguntamos «¿Todo bien?». Aún no responde',
    allWell: 'Respondió «Todo bien»',
    askedForHelp: (name: string) => `${name} pidió ayuda`,
    pressedEmergency: 'Tocó el botón de emergencia',
    herPhone: 'El punto azul es su celular',
    operatorAlerted: 'Ya avisamos al equipo de Ohtli',
    ask: 'Preguntar si todo va bien',
    somethingWrong: 'Algo no está bien',
    help: {
      title: 'Qué decir al 911',
      intro: 'Si crees que hay peligro, llama y da estos datos.',
      vehicle: 'Vehículo',
      driver: 'Conduce',
      lastStreet: 'Última calle',
      coordinates: 'Coordenadas del auto',
      phone: 'Coordenadas de su celular',
      locating: 'Buscando…',
      unknown: 'Sin dato',
      call: 'Llamar al 911',
      alert: 'Avisar al equipo de Ohtli',
      close: 'Cerrar',
    },
  },
  en: {
    title: 'Shared trip',
    loading: 'Loading the trip',
    map: 'Map of the trip',
    someone: 'Your contact',
    tripOf: (name: string) => `${name}'s trip`,
    parcelFrom: (name: string) => `Package from ${name}`,
    ago: (span: string) => `${span} ago`,
    live: 'Live',
    lastSignal: 'Last signal',
    reconnecting: 'Reconnecting…',
    link_expired: {
      title: 'Trip ended',
      detail: 'A link stops working an hour after its trip.',
    },
    link_unavailable: {
      title: 'This link is unavailable',
      detail:
        'Check that it is complete, or ask whoever sent it for a new one.',
    },
    unreachable: {
      title: 'We could not load the trip',
      detail: 'Check your connection. We keep trying.',
    },
    retry: 'Retry',
    ride: {
      scheduled: 'Scheduled trip',
      searching: 'Finding a driver',
      driver_assigned: 'The car is on its way',
      driver_arrived: 'The car has arrived',
      in_progress: 'On the way',
      completed: 'Waiting for confirmation',
      cancelled: 'The trip was cancelled',
      no_driver: 'We found no driver',
    },
    parcel: {
      scheduled: 'Scheduled delivery',
      searching: 'Finding a driver',
      driver_assigned: 'Going for the package',
      driver_arrived: 'Collecting the package',
      in_progress: 'The package is on its way',
      completed: 'The package arrived',
      cancelled: 'The delivery was cancelled',
      no_driver: 'We found no driver',
    },
    pickupAround: (time: string) => `At the pickup around ${time}`,
    arrivalAround: (time: string) => `Arriving around ${time}`,
    rating: 'Rating',
    plate: 'Plate',
    arrived: (name: string) => `${name} arrived safely`,
    driverEnded: 'The driver ended the trip',
    confirmed: (name: string) => `${name} confirmed arriving`,
    notConfirmed: (name: string) => `${name} has not yet confirmed arriving`,
    stillWaiting: (name: string) =>
      `We are still waiting for ${name} to confirm arriving`,
    asked: 'We asked “Is everything OK?” No answer yet',
    allWell: 'Answered “All OK”',
    askedForHelp: (name: string) => `${name} asked for help`,
    pressedEmergency: 'Pressed the Emergency button',
    herPhone: 'The blue dot is their phone',
    operatorAlerted: 'The Ohtli team has been alerted',
    ask: 'Ask if everything is OK',
    somethingWrong: 'Something is wrong',
    help: {
      title: 'What to tell 911',
      intro: 'If you think there is danger, call and give these details.',
      vehicle: 'Vehicle',
      driver: 'Driver',
      lastStreet: 'Last street',
      coordinates: "The car's coordinates",
      phone: "Their phone's coordinates",
      locating: 'Looking…',
      unknown: 'Not known',
      call: 'Call 911',
      alert: 'Alert the Ohtli team',
      close: 'Close',
    },
  },
});

const clockFace = new Intl.DateTimeFormat(language === 'es' ? 'es-MX' : 'en', {
  timeStyle: 'short',
});

/** In the watcher's own time zone. */
export const timeText = (moment: Moment) => clockFace.format(new Date(moment));

export function ageText(at: Moment, now: Moment): string {
  const seconds = Math.max(0, Math.round(secondsBetween(at, now)));
  return WORDS.ago(seconds < 60 ? `${seconds} s` : durationText(seconds));
}

export const nameIn = (trip: { passengerFirstName: string }) =>
  trip.passengerFirstName || WORDS.someone;
