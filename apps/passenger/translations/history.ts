// Her past and scheduled trips. A `_parcel` key is for a package.

export const es = {
  tab: 'Viajes',
  title: 'Tus viajes',
  trips_one: 'viaje',
  trips_other: 'viajes',
  offset: 'de CO₂ compensados',
  past: {
    tab: 'Anteriores',
    empty: 'Aún no tienes viajes',
    emptyHint: 'Aquí verás cada viaje con su ruta y su recibo.',
  },
  scheduled: {
    tab: 'Programados',
    empty: 'No tienes viajes programados',
    emptyHint:
      'Reserva hasta con 7 días de anticipación, con el precio fijo desde hoy.',
  },
  start: 'Planear un viaje',
  cancel: 'Cancelar reserva',
  detail: 'Detalle del viaje',
  detail_parcel: 'Detalle del envío',
  yourRating: 'Tu calificación',
  again: 'Repetir viaje',
  again_parcel: 'Repetir envío',
  report: 'Reportar un problema',
};

export const en: typeof es = {
  tab: 'Trips',
  title: 'Your trips',
  trips_one: 'trip',
  trips_other: 'trips',
  offset: 'of CO₂ offset',
  past: {
    tab: 'History',
    empty: 'No trips yet',
    emptyHint: 'Each trip will be here, with its route and receipt.',
  },
  scheduled: {
    tab: 'Scheduled',
    empty: 'No scheduled trips',
    emptyHint: 'Book up to 7 days ahead, at a fare that is fixed today.',
  },
  start: 'Plan a ride',
  cancel: 'Cancel booking',
  detail: 'Trip detail',
  detail_parcel: 'Delivery detail',
  yourRating: 'Your rating',
  again: 'Ride again',
  again_parcel: 'Send again',
  report: 'Report a problem',
};
