// The console's endpoints. They have their own entry, `@ohtli/contract/console`,
// which keeps them out of the phone's bundle.
import { alertEndpoints } from './alerts';
import { cityEndpoints } from './cities';
import { fleetEndpoints } from './drivers';
import { nowEndpoints } from './now';
import { operatorEndpoints } from './operators';
import { tripDeskEndpoints } from './trips';

export * from './alerts';
export * from './cities';
export * from './drivers';
export * from './now';
export * from './operators';
export * from './trips';
export * from './typed-amount';

export const consoleEndpoints = {
  ...alertEndpoints,
  ...cityEndpoints,
  ...fleetEndpoints,
  ...nowEndpoints,
  ...operatorEndpoints,
  ...tripDeskEndpoints,
};

export type ConsoleEndpoints = typeof consoleEndpoints;
export type ConsoleName = keyof ConsoleEndpoints;

/** These write nothing that anyone else would notice. */
export const UNRECORDED = [
  'signInOperator',
  'signOutOperator',
  'uploadBoundary',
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
