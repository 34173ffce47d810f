// The shape of a controller: a validated request in, a reply's data out.
import type {
  Lang,
  Parsed,
  ReplyOf,
  Served,
  ServedName,
} from '@ohtli/contract';
import type { Callers } from '../middleware/guards';
import type { Context } from '../services/context';
import type { Dated } from '../utils/dated';

export interface Asked<Name extends ServedName> {
  caller: Callers[Served[Name]['access']];
  input: Parsed<Name>;
  language: Lang;
  /** The caller's IPv4 address, or IPv6 network. */
  address: string;
}

type Answer<Name extends ServedName> = [ReplyOf<Name>] extends [null]
  ? void
  : Dated<ReplyOf<Name>>;

/** One handler for each endpoint of a table. */
export type Controller<Table> = {
  [Name in keyof Table & ServedName]: (
    ctx: Context,
    asked: Asked<Name>
  ) => Answer<Name> | Promise<Answer<Name>>;
};
