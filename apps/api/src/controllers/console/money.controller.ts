// Transfers and companies.
import type {
  companyEndpoints,
  transferEndpoints,
} from '@ohtli/contract/console';
import {
  companiesMatching,
  companyById,
  employByPhone,
  employeesOf,
  nameCompany,
  openCompany,
  releaseEmployee,
} from '../../services/console/companies';
import { monthOfTrips } from '../../services/console/company-export';
import {
  applyFile,
  creditByHand,
  duesMatching,
  previewFile,
  setDepositAside,
} from '../../services/console/transfers';
import { waitingDeposits } from '../../services/payments/deposits';
import type { Controller } from '../handler';

export const transfersController: Controller<typeof transferEndpoints> = {
  previewStatement: (ctx, { input }) => previewFile(ctx, input),
  applyStatement: (ctx, { input }) => applyFile(ctx, input),
  listWaitingDeposits: (ctx) => waitingDeposits(ctx),
  assignDeposit: (ctx, { input }) => creditByHand(ctx, input),
  dismissDeposit: (ctx, { input }) => setDepositAside(ctx, input.id),
  findDues: (ctx, { input }) => duesMatching(ctx, input),
};

export const companiesController: Controller<typeof companyEndpoints> = {
  findCompanies: (ctx, { input }) => companiesMatching(ctx, input),
  inspectCompany: (ctx, { input }) => companyById(ctx, input.id),
  addCompany: (ctx, { input }) => openCompany(ctx, input.name),
  renameCompany: (ctx, { input }) => nameCompany(ctx, input),
  listEmployees: (ctx, { input }) => employeesOf(ctx, input),
  linkEmployee: (ctx, { input }) => employByPhone(ctx, input),
  unlinkEmployee: (ctx, { input }) => releaseEmployee(ctx, input),
  exportCompanyTrips: (ctx, { input }) => monthOfTrips(ctx, input),
};
