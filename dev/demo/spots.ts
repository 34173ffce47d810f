// Places to stand, for the side panel, the fleet and the tests.

export const SPOTS = {
  roma: { lat: 19.4184, lng: -99.1601, address: 'Orizaba y Álvaro Obregón' },
  bellasArtes: {
    lat: 19.4346,
    lng: -99.1413,
    address: 'Palacio de Bellas Artes',
  },
  zocalo: { lat: 19.4326, lng: -99.1332, address: 'Zócalo' },
  angel: { lat: 19.427, lng: -99.1677, address: 'Ángel de la Independencia' },
  delValle: { lat: 19.3862, lng: -99.1626, address: 'Del Valle' },
  guadalajara: {
    lat: 20.6767,
    lng: -103.3475,
    address: 'Catedral de Guadalajara',
  },
  /** Outside every city. */
  puebla: { lat: 19.0436, lng: -98.1981, address: 'Zócalo de Puebla' },
};
