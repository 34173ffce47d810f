// One guard for each kind of access that an endpoint can declare.
import type { Access } from '@ohtli/contract';
import type { Request } from 'express';
import {
  driverByTokenHash,
  riderByTokenHash,
  type Rider,
} from '../database/queries/callers';
import { Refusal } from '../errors/refusal';
import type { Context } from '../services/context';
import { sameSecret, tokenHash } from '../utils/secrets';

/** Who a handler is told is calling. Null is a caller with no account. */
export interface Callers {
  anyone: null;
  passenger: Rider;
  driver: { id: string };
  partner: null;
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
  partner: (ctx, token) =>
    sameSecret(token, ctx.settings.PARTNER_KEY) ? null : undefined,
};

export async function admit<Kind extends Access>(
  ctx: Context,
  access: Kind,
  request: Request
): Promise<Callers[Kind]> {
  const [, token = ''] =
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const caller = await GUARDS[access](ctx, token);
  if (caller === undefined) throw new Refusal('unauthorized');
  return caller;
}
