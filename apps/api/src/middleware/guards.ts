// One guard for each kind of access that an endpoint can declare.
import type { Access } from '@ohtli/contract';
import type { Request } from 'express';
import {
  driverByTokenHash,
  riderByTokenHash,
  type Rider,
} from '../database/queries/callers';
import {
  operatorByTokenHash,
  type OperatorSession,
} from '../database/queries/console/operators';
import { Refusal } from '../errors/refusal';
import type { Context } from '../services/context';
import { sameSecret, tokenHash } from '../utils/secrets';

/** Who a handler is told is calling. Null is a caller with no account. */
export interface Callers {
  anyone: null;
  passenger: Rider;
  driver: { id: string };
  partner: null;
  operator: OperatorSession;
}

type Guards = {
  [Kind in Access]: (
    ctx: Context,
    token: string
  ) => Callers[Kind] | undefined | Promise<Callers[Kind] | undefined>;
};

const GUARDS: Guards = {
  anyone: () => null,
  passenger: (ctx, token) => riderByTokenHash(ctx.db, tokenHash(token)),
  driver: (ctx, token) => driverByTokenHash(ctx.db, tokenHash(token)),
  operator: (ctx, token) =>
    operatorByTokenHash(ctx.db, tokenHash(token), ctx.clock.now()),
  partner: (ctx, token) =>
    sameSecret(token, ctx.settings.PARTNER_KEY) ? null : undefined,
};

export const bearerOf = (request: Request): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export async function admit<Kind extends Access>(
  ctx: Context,
  access: Kind,
  request: Request
): Promise<Callers[Kind]> {
  const caller = await GUARDS[access](ctx, bearerOf(request));
  if (caller === undefined) throw new Refusal('unauthorized');
  return caller;
}
