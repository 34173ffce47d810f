// Words that many screens use.

export const es = {
  back: 'Regresar',
  cancel: 'Cancelar',
  continue: 'Continuar',
  done: 'Listo',
  save: 'Guardar',
  retry: 'Reintentar',
  notNow: 'Ahora no',
  loading: 'Cargando',
  failed: 'No se pudo',
  crashed: 'Algo salió mal',
  crashedHint: 'Tus viajes y tus datos están a salvo. Vuelve a intentarlo.',
  offline: 'Sin conexión',
  unreachable:
    'No pudimos conectar con Ohtli. Revisa tu conexión e inténtalo de nuevo.',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  dayFormat: 'ddd D MMM',
  dayAndYearFormat: 'D MMM YYYY',
};

export const en: typeof es = {
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  done: 'Done',
  save: 'Save',
  retry: 'Retry',
  notNow: 'Not now',
  loading: 'Loading',
  failed: "That didn't work",
  crashed: 'Something went wrong',
  crashedHint: 'Your trips and your details are safe. Try again.',
  offline: "You're offline",
  unreachable: "We couldn't reach Ohtli. Check your connection and try again.",
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  dayFormat: 'ddd, MMM D',
  dayAndYearFormat: 'MMM D, YYYY',
};
