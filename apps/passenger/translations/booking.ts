// Booking ahead.

export const es = {
  now: 'Ahora',
  schedule: 'Programar',
  change: '{{when}}: elegir día y hora',
  title: '¿Cuándo te recogemos?',
  cityTime: 'Elige el día y la hora de {{city}}.',
  notPhoneTime: 'Elige la hora de {{city}}, no la de tu celular ({{zone}}).',
  when: 'Día y hora',
  localTime: 'Hora local del punto de partida',
  promise:
    'El precio queda fijo desde hoy. Buscamos a tu conductor 15 minutos antes y te avisamos por SMS.',
  outsideWindow:
    'Programa con al menos 30 minutos y hasta 7 días de anticipación.',
  skippedHour: 'Esa hora no existe: ese día se adelanta el reloj. Elige otra.',
  booked: 'Quedó programado.',
};

export const en: typeof es = {
  now: 'Now',
  schedule: 'Schedule',
  change: '{{when}}: choose when',
  title: 'When should we come?',
  cityTime: 'Choose the day and time in {{city}}.',
  notPhoneTime: "Choose the time in {{city}}, not your phone's ({{zone}}).",
  when: 'Day and time',
  localTime: 'Local time at the pickup',
  promise:
    'The fare is fixed today. We look for your driver 15 minutes before, and text you.',
  outsideWindow: 'Book at least 30 minutes and at most 7 days ahead.',
  skippedHour:
    "That time doesn't exist: the clocks go forward that day. Choose another.",
  booked: "It's booked.",
};
