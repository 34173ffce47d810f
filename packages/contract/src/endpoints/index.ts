// The endpoint table. The server validates from it, clients are typed by it,
// and the OpenAPI file is generated from it.
import type { z } from 'zod';
import type { ConsoleEndpoints } from '../console';
import type { Paged } from '../endpoint';
import { accountEndpoints } from './accounts';
import { driverEndpoints, partnerEndpoints } from './drivers';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { safetyEndpoints } from './safety';
import { sharingEndpoints } from './sharing';
import { supportEndpoints } from './support';
import { tripEndpoints } from './trips';

export const endpoints = {
  ...accountEndpoints,
  ...driverEndpoints,
  ...partnerEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...safetyEndpoints,
  ...sharingEndpoints,
  ...supportEndpoints,
  ...tripEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** All that the server answers. Only the types of the console's part are here. */
export type Served = Endpoints & ConsoleEndpoints;
export type ServedName = keyof Served;

/** What a client sends. */
export type InputOf<Name extends ServedName> = z.input<Served[Name]['input']>;

/** What the server has after validating it. */
export type Parsed<Name extends ServedName> = z.output<Served[Name]['input']>;

type DataOf<Name extends ServedName> = z.output<Served[Name]['reply']>;

/** The reply's `data`, or the whole page of a paged list. */
export type ReplyOf<Name extends ServedName> = Served[Name] extends {
  paged: true;
}
  ? Paged<DataOf<Name>>
  : DataOf<Name>;

/** `call('getTrip', { id })`: the shape of every typed client. */
export type Call<Names extends ServedName = EndpointName> = <
  Name extends Names,
>(
  name: Name,
  ...input: Record<string, never> extends InputOf<Name>
    ? [InputOf<Name>?]
    : [InputOf<Name>]
) => Promise<ReplyOf<Name>>;
