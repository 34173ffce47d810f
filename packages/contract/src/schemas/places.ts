// Named places, the roads between them and the cars on those roads.
import { z } from 'zod';
import { idField, latLngSchema, pointSchema } from './fields';

export const placeSchema = latLngSchema.extend({
  name: z.string(),
  /** What tells it from its namesakes: street, neighbourhood, city. */
  address: z.string(),
  kind: z.enum([
    'landmark',
    'station',
    'street',
    'corner',
    'address',
    'neighbourhood',
  ]),
  /** The map lacks the number that she typed, so she confirms the point. */
  approximate: z.literal(true).optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const SAVED_PLACE_KINDS = ['home', 'work', 'other'] as const;

export const savedPlaceSchema = z.object({
  id: idField,
  kind: z.enum(SAVED_PLACE_KINDS),
  /** Empty for home and work, which each language names. */
  name: z.string(),
  point: pointSchema,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const roadRouteSchema = z.object({
  /** An encoded polyline with six decimals. */
  polyline: z.string(),
  distanceM: z.int(),
  /** Allows for traffic. */
  durationS: z.int(),
});
export type RoadRoute = z.infer<typeof roadRouteSchema>;

export const poseSchema = latLngSchema.extend({
  heading: z.int().min(0).max(359),
});
export type Pose = z.infer<typeof poseSchema>;

/** A free car. Its key changes every few minutes, so no one can be trailed. */
export const nearbyCarSchema = poseSchema.extend({ key: z.string() });
export type NearbyCar = z.infer<typeof nearbyCarSchema>;
