// One of each thing that the server sends.
import { encodeLine } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';

export const NOW = '2027-07-12T18:00:00.000Z';

export const idOf = (serial: number) =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

const nulls = (fields: string) =>
  Object.fromEntries(
    fields
      .trim()
      .split(/\s+/)
      .map((field) => [field, null])
  );

export const cash = {
  id: idOf(1),
  kind: 'cash',
  label: 'Efectivo',
  last4: null,
  approvedEachTime: false,
};

export const user = {
  id: idOf(2),
  phone: '+525512345678',
  name: 'Ana Torres',
  language: 'en',
  defaultPaymentMethodId: cash.id,
  createdAt: NOW,
  ...nulls('email musicPreference companyAccountId'),
};

export const city = {
  id: idOf(3),
  name: 'Ciudad de México',
  timezone: 'America/Mexico_City',
  utcOffsetMin: -360,
  paymentKinds: ['cash'],
  ...nulls('clockChange safetyNotice'),
};

const tariff = { baseFare: 1500, perKm: 620, perMin: 210, minFare: 4500 };
const vehicleType = { code: 'car', label: 'Auto', seats: 4 };
export const car = {
  id: idOf(4),
  cityId: city.id,
  co2PerKm: 0.18,
  active: true,
  ...vehicleType,
  ...tariff,
};

export const place = {
  ...SPOTS.bellasArtes,
  name: SPOTS.bellasArtes.address,
  address: 'Centro',
  kind: 'landmark',
};

const length = { distanceM: 4400, durationS: 870 };
export const route = {
  polyline: encodeLine([SPOTS.roma, SPOTS.bellasArtes]),
  ...length,
};
export const approach = {
  polyline: encodeLine([SPOTS.angel, SPOTS.roma]),
  distanceM: 1500,
  durationS: 300,
};

const terms = {
  userId: user.id,
  cityId: city.id,
  vehicleTypeId: car.id,
  vehicleType,
  pickup: SPOTS.roma,
  dropoff: SPOTS.bellasArtes,
  scheduledFor: null,
  utcOffsetMin: city.utcOffsetMin,
  tariff,
  fare: 7300,
  co2OffsetKg: 0.792,
  ...length,
};

export const quote = {
  ...terms,
  id: idOf(5),
  expiresAt: '2027-07-12T18:05:00.000Z',
  etaS: 300,
};

export const driver = {
  id: idOf(6),
  name: 'Rocío Hernández',
  photoUrl: 'https://drivers.example/rocio.jpg',
  rating: 4.9,
  vehicleMake: 'Nissan Versa',
  vehicleColor: 'gris',
  plate: 'A12-BCD',
  vehicleTypeId: car.id,
};

export const tripSummary = {
  ...terms,
  id: idOf(7),
  quoteId: quote.id,
  status: 'searching',
  version: 2,
  paymentMethodId: cash.id,
  paymentMethod: { kind: cash.kind, label: cash.label, last4: null },
  paymentStatus: 'pending',
  cancelFee: 0,
  requestedAt: NOW,
  searchingAt: NOW,
  ...nulls(`driverId driver musicPreference rating comment cancelReason
    parcelRecipientName parcelRecipientPhone parcelNotes
    driverAssignedAt driverArrivedAt inProgressAt completedAt endedAt`),
};

const nothingAmiss = nulls('checkInAt allWellAt emergencyAt arrivedSafelyAt');

export const trip = {
  ...tripSummary,
  ...nothingAmiss,
  polyline: route.polyline,
  driverCancellations: 0,
  ...nulls('leg position boardingPin sharedAt checkIn'),
};

export const sharedTrip = {
  ...nothingAmiss,
  version: trip.version,
  status: trip.status,
  parcel: false,
  passengerFirstName: 'Ana',
  vehicleType,
  operatorAlerted: false,
  arrivalOverdue: false,
  ...nulls('position endedAt driver route passengerPosition'),
};

export const shareLink = {
  id: idOf(8),
  tripId: trip.id,
  origin: 'app',
  createdAt: NOW,
  revoked: false,
  ...nulls('contactId sentTo openedAt expiresAt'),
};

export const ticket = {
  id: idOf(9),
  number: 1,
  userId: user.id,
  tripId: null,
  topic: 'lost_item',
  message: 'I left an umbrella.',
  status: 'open',
  createdAt: NOW,
  updatedAt: NOW,
};

export const contact = { id: idOf(10), name: 'Mamá', phone: '+525587654321' };
export const savedPlace = {
  id: idOf(11),
  kind: 'home',
  name: 'Casa',
  point: SPOTS.delValle,
};
export const safety = {
  boardingPin: false,
  autoShare: 'never',
  autoShareContactIds: [],
  relayPhone: '+525500000000',
};
