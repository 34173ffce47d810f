// The console's endpoints. They have their own entry, `@ohtli/contract/console`,
// which keeps them out of the phone's bundle.
import { alertEndpoints } from './alerts';
import { cityEndpoints } from './cities';
import { companyEndpoints } from './companies';
import { fleetEndpoints } from './drivers';
import { nowEndpoints } from './now';
import { operatorEndpoints } from './operators';
import { helpDeskEndpoints } from './support';
import { transferEndpoints } from './transfers';
import { tripDeskEndpoints } from './trips';

export * from './alerts';
export * from './cities';
export * from './companies';
export * from './drivers';
export * from './now';
export * from './operators';
export * from './support';
export * from './transfers';
export * from './trips';
export * from './typed-amount';

export const consoleEndpoints = {
  ...alertEndpoints,
  ...cityEndpoints,
  ...companyEndpoints,
  ...fleetEndpoints,
  ...helpDeskEndpoints,
  ...nowEndpoints,
  ...operatorEndpoints,
  ...transferEndpoints,
  ...tripDeskEndpoints,
};

export type ConsoleEndpoints = typeof consoleEndpoints;
export type ConsoleName = keyof ConsoleEndpoints;

/** These write nothing that anyone else would notice. */
export const UNRECORDED = [
  'signInOperator',
  'signOutOperator',
  'uploadBoundary',
  'previewStatement',
] as const;

/** The endpoints whose every use goes into the audit trail. */
export type ChangeName = Exclude<
  {
    [Name in ConsoleName]: ConsoleEndpoints[Name]['method'] extends 'get'
      ? never
      : Name;
  }[ConsoleName],
  (typeof UNRECORDED)[number]
>;
