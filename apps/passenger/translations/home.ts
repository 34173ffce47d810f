// Home.

export const es = {
  tab: 'Inicio',
  morning: 'Buenos días, {{name}}',
  afternoon: 'Buenas tardes, {{name}}',
  evening: 'Buenas noches, {{name}}',
  whereTo: '¿A dónde vas?',
  offline: 'Podrás pedir un viaje en cuanto vuelva la conexión.',
  outside: 'Aún no llegamos aquí',
  outsideHint: 'Puedes pedir un viaje que salga de una de nuestras ciudades.',
  noLocation: 'No sabemos dónde estás',
  locationDenied:
    'Escribe dónde te recogemos, o permite el acceso a tu ubicación.',
  locationSilent:
    'Tu celular aún no da tu ubicación. Revisa que esté activada, o escribe dónde te recogemos.',
  typePickup: 'Escribir punto de partida',
  openSettings: 'Abrir ajustes',
};

export const en: typeof es = {
  tab: 'Home',
  morning: 'Good morning, {{name}}',
  afternoon: 'Good afternoon, {{name}}',
  evening: 'Good evening, {{name}}',
  whereTo: 'Where to?',
  offline: 'You can request a ride as soon as the connection is back.',
  outside: 'Not available here yet',
  outsideHint: 'You can still request a ride that starts in one of our cities.',
  noLocation: "We don't know where you are",
  locationDenied:
    'Type where to pick you up, or allow access to your location.',
  locationSilent:
    'Your phone has no location yet. Check that it is on, or type where to pick you up.',
  typePickup: 'Enter a pickup',
  openSettings: 'Open settings',
};
