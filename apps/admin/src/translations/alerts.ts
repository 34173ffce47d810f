// Texts of safety alerts.
import type { Wording } from './wording';

export const alertTexts = {
  alerts: {
    title: ['Alertas de seguridad', 'Safety alerts'],
    one: ['Alerta', 'Alert'],
    none: [
      'No ha habido alertas en sus viajes.',
      'There have been no alerts on their trips.',
    ],
    waiting: [
      'Alertas de seguridad sin resolver: {{total}}',
      'Unresolved safety alerts: {{total}}',
    ],
    unknown: [
      'No podemos consultar las alertas de seguridad, así que puede haber nuevas. Seguimos intentando.',
      'We cannot check for safety alerts, so there may be new ones. We keep trying.',
    ],
    attend: ['Atender', 'Respond'],
    open: ['Sin resolver', 'Unresolved'],
    map: ['Mapa', 'Map'],
    seeTrip: ['Ver viaje', 'See trip'],
    herPhone: ['Celular del pasajero', "Passenger's phone"],
    allWell: ['Respondió «Todo bien»', 'Answered “All is well”'],
    resolve: ['Resolver', 'Resolve'],
    resolveAbout: [
      'Hazlo solo si sabes que la persona está a salvo. La alerta desaparecerá para todo el equipo.',
      'Do this only once you know that the passenger is safe. The alert goes away for the whole team.',
    ],
    resolution: ['Qué se hizo', 'What was done'],
    resolvedBy: ['Resuelta por', 'Resolved by'],
    kinds: {
      emergency: ['Botón de emergencia', 'Emergency button'],
      watcher: ['Aviso de quien sigue el viaje', 'Raised by a watcher'],
      check_in_unanswered: [
        'El pasajero no responde',
        'The passenger is not answering',
      ],
      driver_silent: ['Sin señal del conductor', 'No signal from the driver'],
    },
  },
} satisfies Wording;
