// What each role's side of the live feed provides.
import type { ClientMessage } from '@ohtli/contract';
import type { Peer } from './peer';

export type Listener = (message: ClientMessage) => Promise<void>;

/** Admits a token's holder, and returns what hears her messages. */
export type Feed = (
  peer: Peer,
  tokenHash: string
) => Promise<Listener | undefined>;
