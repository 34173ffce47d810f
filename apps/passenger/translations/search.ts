// Finding a place.

export const es = {
  title: 'Tu ruta',
  pickupPrompt: '¿Dónde te recogemos?',
  clear: 'Borrar texto',
  myLocation: 'Usar mi ubicación',
  onMap: 'Elegir en el mapa',
  tip: 'Busca un lugar, una calle o una esquina. Verás el precio antes de pedir.',
  nothing: 'No encontramos ese lugar',
  nothingHint:
    'Prueba con una esquina, como «Orizaba y Durango», o elígelo en el mapa.',
  pinTitle: 'Marca el punto exacto',
  pinHint: 'Mueve el mapa hasta que el pin quede en su lugar.',
  pinNumberHint:
    'Ese número no está en el mapa. Pon el pin en su lugar; tu conductor verá la dirección completa.',
  confirm: {
    pickup: 'Confirmar origen',
    dropoff: 'Confirmar destino',
  },
};

export const en: typeof es = {
  title: 'Your route',
  pickupPrompt: 'Where from?',
  clear: 'Clear text',
  myLocation: 'Use my location',
  onMap: 'Choose on the map',
  tip: "Look for a place, a street or a corner. You'll see the fare before you request.",
  nothing: "We couldn't find that place",
  nothingHint:
    'Try a corner, such as “Orizaba y Durango”, or choose it on the map.',
  pinTitle: 'Mark the exact spot',
  pinHint: 'Move the map until the pin is in place.',
  pinNumberHint:
    "That number isn't on the map. Put the pin in place; your driver will see the whole address.",
  confirm: {
    pickup: 'Confirm pickup',
    dropoff: 'Confirm destination',
  },
};
