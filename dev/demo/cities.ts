// The demo's two cities. Tariffs are in centavos.
import { PAYMENT_KINDS } from '@ohtli/contract';
import type { Polygon } from 'geojson';

export const box = (
  west: number,
  south: number,
  east: number,
  north: number
): Polygon => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

const vehicle = (
  code: string,
  label: string,
  seats: number,
  co2PerKm: number,
  [baseFare, perKm, perMin, minFare]: [number, number, number, number]
) => ({
  code,
  label,
  seats,
  co2PerKm,
  baseFare,
  perKm,
  perMin,
  minFare,
  active: true,
});

const open = {
  timezone: 'America/Mexico_City',
  active: true,
  paymentKinds: [...PAYMENT_KINDS],
};

export const DEMO_CITIES = [
  {
    ...open,
    name: 'Ciudad de México',
    boundary: box(-99.3, 19.25, -99.0, 19.55),
    // Fitted to metered taxi trips by `npm run accuracy`: see docs/maps.md.
    trafficFactors: [
      2.32, 2.28, 2.24, 2.26, 2.36, 2.38, 2.34, 2.35, 2.5, 2.69, 2.59, 2.28,
      2.29, 2.44, 2.48, 2.4, 2.38, 2.48, 2.66, 2.59, 2.39, 2.36, 2.32, 2.31,
    ],
    vehicleTypes: [
      vehicle('car', 'Auto', 4, 0.18, [1500, 620, 210, 4500]),
      vehicle('van', 'Van', 6, 0.25, [2500, 1000, 330, 7500]),
      vehicle('foreigner', 'Turista', 4, 0.18, [3000, 850, 300, 8000]),
      vehicle('parcel', 'Paquetería', 0, 0.18, [1200, 560, 170, 4000]),
    ],
  },
  {
    ...open,
    name: 'Guadalajara',
    boundary: box(-103.55, 20.58, -103.25, 20.85),
    vehicleTypes: [
      vehicle('car', 'Auto', 4, 0.18, [1200, 540, 190, 3800]),
      vehicle('executive', 'Ejecutivo', 4, 0.22, [2800, 950, 320, 8000]),
      {
        ...vehicle('van', 'Van', 6, 0.25, [2200, 900, 300, 7000]),
        active: false,
      },
    ],
  },
];
