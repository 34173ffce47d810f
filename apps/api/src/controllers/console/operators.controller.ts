// Operators' sign-in, their team and the audit trail.
import type { operatorEndpoints } from '@ohtli/contract/console';
import { auditTrail } from '../../services/operators/audit-trail';
import {
  endOperatorSession,
  renewPassword,
  startOperatorSession,
} from '../../services/operators/sessions';
import {
  currentTeam,
  endAccess,
  inviteOperator,
} from '../../services/operators/team';
import type { Controller } from '../handler';

export const operatorsController: Controller<typeof operatorEndpoints> = {
  signInOperator: (ctx, { input, address }) =>
    startOperatorSession(ctx, input, address),
  signOutOperator: (ctx, { caller }) => endOperatorSession(ctx, caller),
  replacePassword: (ctx, { caller, input }) =>
    renewPassword(ctx, caller, input),
  listOperators: (ctx) => currentTeam(ctx),
  addOperator: (ctx, { input }) => inviteOperator(ctx, input),
  removeOperator: (ctx, { caller, input }) =>
    endAccess(ctx, caller.id, input.id),
  listAuditTrail: (ctx, { input }) => auditTrail(ctx, input),
};
