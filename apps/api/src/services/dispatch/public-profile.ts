// What a passenger may know of a driver.
import { driverPublicSchema, type DriverPublic } from '@ohtli/contract';
import type { DriverRecord } from '../../database/models/drivers';

/** Parsing drops every field that the contract doesn't list. */
export const publicProfile = (driver: DriverRecord): DriverPublic =>
  driverPublicSchema.parse(driver.get());
