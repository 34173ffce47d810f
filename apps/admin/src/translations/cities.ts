// Texts of the Cities pages.
import type { Wording } from './wording';

export const cityTexts = {
  cities: {
    about: [
      'Dónde hay servicio y cuánto cuesta. Los cambios aplican al momento.',
      'Where the service runs and what it costs. Changes apply at once.',
    ],
    add: ['Agregar ciudad', 'Add city'],
    addAbout: [
      'Quedará inactiva hasta que le pongas tarifas y la actives.',
      'It stays inactive until you give it tariffs and activate it.',
    ],
    active: ['Activa', 'Active'],
    inactive: ['Inactiva', 'Inactive'],
    activate: ['Activar', 'Activate'],
    activateAbout: [
      'Desde este momento se podrán pedir viajes en {{name}}.',
      'From now on, rides can be requested in {{name}}.',
    ],
    pause: ['Desactivar', 'Deactivate'],
    pauseAbout: [
      'Ya no se cotizarán viajes en {{name}}. Los ya pedidos o programados siguen su curso.',
      'No more rides are quoted in {{name}}. Those already requested or booked go on.',
    ],
    timezone: ['Zona horaria', 'Time zone'],
    methods: ['Formas de pago', 'Payment methods'],
    noticeEs: ['Aviso de seguridad en español', 'Safety notice in Spanish'],
    noticeEn: ['Aviso de seguridad en inglés', 'Safety notice in English'],
    noticeHint: [
      'Si dejas ambos vacíos, la app muestra su aviso de cubrebocas y limpieza.',
      'Leave both empty, and the app shows its own notice about masks and cleaning.',
    ],
    boundary: ['Límite', 'Boundary'],
    boundaryFile: ['Archivo del límite', 'Boundary file'],
    noBoundary: [
      'Sube el límite para verlo en el mapa.',
      'Upload the boundary to see it on the map.',
    ],
    boundaryHint: [
      'GeoJSON en grados, como lo publica el INEGI',
      'GeoJSON in degrees, as INEGI publishes it',
    ],
    noStreets: [
      'El mapa no tiene calles dentro de este límite, así que la ciudad no se puede activar. Impórtalas con map:import y reinicia los servidores.',
      'The map has no streets inside this boundary, so the city cannot be activated. Import them with map:import and restart the servers.',
    ],
    parts: {
      vehicles: ['Vehículos y tarifas', 'Vehicles and tariffs'],
      details: ['Datos y límite', 'Details and boundary'],
      traffic: ['Tráfico', 'Traffic'],
    },
  },
  vehicles: {
    title: ['Tipos de vehículo', 'Vehicle types'],
    add: ['Agregar tipo', 'Add type'],
    empty: [
      'Agrega un tipo de vehículo con su tarifa para poder activar la ciudad.',
      'Add a vehicle type with its tariff, so that the city can be activated.',
    ],
    code: ['Clave', 'Code'],
    codeHint: [
      'car, van, foreigner, parcel u otra',
      'car, van, foreigner, parcel or another',
    ],
    codeFixed: ['No se puede cambiar', 'It cannot be changed'],
    seats: ['Asientos', 'Seats'],
    baseFare: ['Tarifa base', 'Base fare'],
    baseFareHint: [
      'También es el cargo por cancelar',
      'Also the cancellation fee',
    ],
    perKm: ['Por km', 'Per km'],
    perMin: ['Por minuto', 'Per minute'],
    minFare: ['Tarifa mínima', 'Minimum fare'],
    co2PerKm: ['kg de CO₂ por km', 'kg of CO₂ per km'],
    offer: ['Ofrecerlo en la app', 'Offer it in the app'],
    hidden: ['No se ofrece', 'Not offered'],
    sample: [
      'Viaje de {{distance}} y {{duration}}',
      'A ride of {{distance}}, {{duration}}',
    ],
  },
  traffic: {
    title: ['Factores de tráfico', 'Traffic factors'],
    about: [
      'Cuántas veces más tarda un viaje que con las calles vacías, por hora local. Cambian los minutos cotizados, y con ellos la tarifa.',
      'How many times longer a ride takes than on empty streets, by local hour. They change the quoted minutes, and so the fare.',
    ],
    fitted: [
      'Bajo cada hora está el factor ajustado con {{trips}} viajes recientes de esta ciudad.',
      "Under each hour is the factor fitted to {{trips}} of this city's recent trips.",
    ],
    tooFew: [
      'Aún hay pocos viajes completados ({{trips}}) para sugerir factores.',
      'There are still too few completed trips ({{trips}}) to suggest factors.',
    ],
    useFitted: ['Usar los ajustados', 'Use the fitted ones'],
  },
} satisfies Wording;
