// The endpoint table. The server validates from it, clients are typed by it,
// and the OpenAPI file is generated from it.
import type { z } from 'zod';
import type { Paged } from '../endpoint';
import { accountEndpoints } from './accounts';
import { driverEndpoints, partnerEndpoints } from './drivers';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { safetyEndpoints } from './safety';
import { sharingEndpoints } from './sharing';
import { tripEndpoints } from './trips';

export const endpoints = {
  ...accountEndpoints,
  ...driverEndpoints,
  ...partnerEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...safetyEndpoints,
  ...sharingEndpoints,
  ...tripEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** What a client sends. */
export type InputOf<Name extends EndpointName> = z.input<
  Endpoints[Name]['input']
>;

/** What the server has after validating it. */
export type Parsed<Name extends EndpointName> = z.output<
  Endpoints[Name]['input']
>;

type DataOf<Name extends EndpointName> = z.output<Endpoints[Name]['reply']>;

/** The reply's `data`, or the whole page of a paged list. */
export type ReplyOf<Name extends EndpointName> = Endpoints[Name] extends {
  paged: true;
}
  ? Paged<DataOf<Name>>
  : DataOf<Name>;

/** `call('getTrip', { id })`: the shape of every typed client. */
export type Call = <Name extends EndpointName>(
  name: Name,
  ...input: Record<string, never> extends InputOf<Name>
    ? [InputOf<Name>?]
    : [InputOf<Name>]
) => Promise<ReplyOf<Name>>;
