// The shape of a controller: a validated request in, a reply's data out.
import type {
  EndpointName,
  Endpoints,
  Lang,
  Parsed,
  ReplyOf,
} from '@ohtli/contract';
import type { Callers } from '../middleware/guards';
import type { Context } from '../services/context';
import type { Dated } from '../utils/dated';

export interface Asked<Name extends EndpointName> {
  caller: Callers[Endpoints[Name]['access']];
  input: Parsed<Name>;
  language: Lang;
}

type Answer<Name extends EndpointName> = [ReplyOf<Name>] extends [null]
  ? void
  : Dated<ReplyOf<Name>>;

/** One handler for each endpoint of a table. */
export type Controller<Table> = {
  [Name in keyof Table & EndpointName]: (
    ctx: Context,
    asked: Asked<Name>
  ) => Answer<Name> | Promise<Answer<Name>>;
};
