// The simulated drivers: invented people, each with a spot to wait around.
import type { InputOf, LatLng } from '@ohtli/contract';
import { SPOTS } from './spots';

export interface DemoDriver {
  home: LatLng;
  vehicleCode: string;
  profile: Omit<InputOf<'publishDriver'>, 'vehicleTypeId' | 'photoUrl'>;
}

const ALL_TYPES = ['car', 'van', 'foreigner', 'parcel'];

const RANKS: [LatLng, string[]][] = [
  [{ lat: 19.4212, lng: -99.1622 }, ['car', 'van', 'foreigner']],
  [{ lat: 19.4158, lng: -99.1574 }, ['car', 'car', 'parcel']],
  [{ lat: 19.4152, lng: -99.1632 }, ['car']],
  [SPOTS.angel, ['car', 'foreigner']],
  [SPOTS.bellasArtes, ALL_TYPES],
  [{ lat: 19.4282, lng: -99.1368 }, ['car', 'car']],
  [SPOTS.delValle, ALL_TYPES],
  [{ lat: 20.6745, lng: -103.3535 }, ['car', 'car', 'executive']],
];

// Women's and men's names alternate, as the portraits do.
const NAMES =
  'Rocío Javier Lucía Mateo Itzel Raúl Paola Ernesto Marisol Andrés'.split(' ');
const SURNAMES = 'Hernández Cruz Flores Reyes Morales Ortiz Vargas'.split(' ');
const COLOURS = ['gris', 'blanco', 'azul', 'rojo', 'negro'];
const MAKES: Record<string, string[]> = {
  car: ['Nissan Versa', 'Chevrolet Aveo', 'Kia Rio'],
  van: ['Toyota Avanza', 'Suzuki Ertiga'],
  foreigner: ['Toyota Corolla'],
  parcel: ['Renault Kangoo'],
  executive: ['Toyota Camry'],
};

const nth = (choices: string[] = [], index: number) =>
  choices[index % choices.length] ?? '';

export const DEMO_DRIVERS: DemoDriver[] = RANKS.flatMap(([home, codes]) =>
  codes.map((vehicleCode) => ({ home, vehicleCode }))
).map((driver, index) => ({
  ...driver,
  profile: {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `${nth(NAMES, index)} ${nth(SURNAMES, index)}`,
    phone: `+5255600000${10 + index}`,
    rating: (49 - (index % 3)) / 10,
    vehicleMake: nth(MAKES[driver.vehicleCode], index),
    vehicleColor: nth(COLOURS, index),
    plate: `A${12 + index}-${nth(['BCD', 'FHK', 'MPR', 'TXZ'], index)}`,
  },
}));
