// Where the service runs, and what it offers there.
import { z } from 'zod';
import { centavosField, idField, instantField } from './fields';
import { paymentKindField } from './payments';

export const citySchema = z.object({
  id: idField,
  name: z.string(),
  timezone: z.string(),
  /** Minutes from UTC in the city now. */
  utcOffsetMin: z.int(),
  /** When the clocks next change, if that is within the booking window. */
  clockChange: z.object({ at: instantField, utcOffsetMin: z.int() }).nullable(),
  paymentKinds: z.array(paymentKindField),
  /** Replaces the app's own notice about masks and cleaning. */
  safetyNotice: z.object({ es: z.string(), en: z.string() }).nullable(),
});
export type ServiceCity = z.infer<typeof citySchema>;

export const tariffSchema = z.object({
  baseFare: centavosField,
  perKm: centavosField,
  perMin: centavosField,
  minFare: centavosField,
});

export const PARCEL_CODE = 'parcel';

export const isParcel = (ride: { vehicleType: { code: string } }): boolean =>
  ride.vehicleType.code === PARCEL_CODE;

export const vehicleKindSchema = tariffSchema.extend({
  id: idField,
  cityId: idField,
  /** `car`, `van`, `foreigner`, `parcel`, or one that an operator adds. */
  code: z.string(),
  label: z.string(),
  seats: z.int(),
  co2PerKm: z.number(),
  active: z.boolean(),
});
export type VehicleKind = z.infer<typeof vehicleKindSchema>;

/** What a quote or a trip remembers of its vehicle type. */
export const vehicleTagSchema = vehicleKindSchema.pick({
  code: true,
  label: true,
  seats: true,
});
export type VehicleTag = z.infer<typeof vehicleTagSchema>;
