// Opening a city and setting its tariffs.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { saying } from '../field-messages';
import { vehicleKindSchema } from '../schemas/cities';
import { byId, idField, nameField, noteField } from '../schemas/fields';
import { paymentKindField } from '../schemas/payments';
import { changing, reading, uploading } from './kinds';

export const MEXICAN_ZONES = [
  'America/Mexico_City',
  'America/Monterrey',
  'America/Merida',
  'America/Cancun',
  'America/Bahia_Banderas',
  'America/Chihuahua',
  'America/Ciudad_Juarez',
  'America/Ojinaga',
  'America/Matamoros',
  'America/Mazatlan',
  'America/Hermosillo',
  'America/Tijuana',
] as const;

const noticeField = z
  .object({ es: noteField, en: noteField })
  .refine(
    ({ es, en }) => !es === !en,
    saying(
      'Escribe el aviso en los dos idiomas, o en ninguno',
      'Write the notice in both languages, or in neither'
    )
  )
  .transform((notice) => (notice.es ? notice : null));

const cityDetails = z.object({
  name: nameField,
  timezone: z.string().pipe(z.enum(MEXICAN_ZONES)),
  paymentKinds: z
    .array(paymentKindField)
    .overwrite((kinds) => [...new Set(kinds)])
    .refine(
      (kinds) => kinds.length > 0,
      saying('Elige al menos una', 'Choose at least one')
    ),
  safetyNotice: noticeField.nullable(),
});

/** $10,000: far past any real rate, and it keeps every fare an integer. */
const rateField = z
  .int()
  .min(0)
  .refine(
    (centavos) => centavos <= 1_000_000,
    saying('El máximo es $10,000', 'The maximum is $10,000')
  );

export const vehicleKindDetails = z.object({
  label: nameField,
  seats: z.int().min(0).max(60),
  baseFare: rateField,
  perKm: rateField,
  perMin: rateField,
  minFare: rateField.refine(
    (centavos) => centavos >= 100,
    saying('El mínimo es $1', 'The minimum is $1')
  ),
  co2PerKm: z.number().min(0).max(5),
  active: z.boolean(),
});

const kindCodeField = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (code) => /^[a-z][a-z\d_]{0,29}$/.test(code),
    saying(
      'Usa letras sin acento, números o _, hasta 30',
      'Use up to 30 plain letters, digits or _'
    )
  );

const areaSchema = z.object({
  /** Each ring of the boundary, as an encoded polyline. */
  outline: z.array(z.string()),
  /** The imported map has streets inside it. */
  hasStreets: z.boolean(),
});
export type ServiceArea = z.infer<typeof areaSchema>;

const listedCitySchema = z.object({
  id: idField,
  name: z.string(),
  timezone: z.string(),
  active: z.boolean(),
  paymentKinds: z.array(paymentKindField),
  vehicleTypes: z.array(vehicleKindSchema),
});

const citySetupSchema = listedCitySchema.extend({
  ...areaSchema.shape,
  safetyNotice: z.object({ es: z.string(), en: z.string() }).nullable(),
  trafficFactors: z.array(z.number()),
});
export type CitySetup = z.infer<typeof citySetupSchema>;

export const cityEndpoints = {
  listCities: {
    ...reading,
    summary: 'Every city, active or not',
    path: '/console/cities',
    reply: z.array(listedCitySchema),
  },
  inspectCity: {
    ...reading,
    summary: 'A city with its boundary, traffic factors and tariffs',
    path: '/console/cities/:id',
    input: byId,
    reply: citySetupSchema,
  },
  uploadBoundary: {
    ...uploading,
    summary: 'Read a GeoJSON file, and keep it for a city to take by its id',
    path: '/console/boundaries',
    reply: areaSchema.extend({ id: idField }),
  },
  addCity: {
    ...changing,
    summary: 'Add a city, not yet active',
    path: '/console/cities',
    input: cityDetails.extend({ boundaryId: idField }),
    reply: byId,
  },
  changeCity: {
    ...changing,
    summary: "Replace a city's details, and its boundary if one is given",
    method: 'put',
    path: '/console/cities/:id',
    input: cityDetails.extend({ id: idField, boundaryId: idField.optional() }),
  },
  activateCity: {
    ...changing,
    summary: 'Start taking rides, if it has streets and a vehicle type',
    path: '/console/cities/:id/activate',
  },
  pauseCity: {
    ...changing,
    summary: 'Stop quoting rides. Trips already requested go on',
    path: '/console/cities/:id/pause',
  },
  fitTrafficFactors: {
    ...reading,
    summary: "The factors that a city's recent trips suggest, if it has enough",
    path: '/console/cities/:id/fitted-traffic-factors',
    input: byId,
    reply: z.object({
      factors: z.array(z.number()).nullable(),
      tripCount: z.int(),
    }),
  },
  setTrafficFactors: {
    ...changing,
    summary: 'Set the traffic factor of each local hour',
    method: 'put',
    path: '/console/cities/:id/traffic-factors',
    input: byId.extend({
      trafficFactors: z.array(z.number().min(0.5).max(10)).length(24),
    }),
  },
  addVehicleKind: {
    ...changing,
    summary: 'Add a vehicle type to a city',
    path: '/console/cities/:id/vehicle-types',
    input: vehicleKindDetails.extend({ id: idField, code: kindCodeField }),
  },
  changeVehicleKind: {
    ...changing,
    summary: 'Change a vehicle type. Fares already quoted stay as they are',
    method: 'put',
    path: '/console/cities/:id/vehicle-types/:code',
    input: vehicleKindDetails.extend({ id: idField, code: kindCodeField }),
  },
} as const satisfies EndpointTable;
