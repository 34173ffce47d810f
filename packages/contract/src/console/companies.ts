// Companies whose employees ride on their account.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import {
  byId,
  idField,
  instantField,
  nameField,
  phoneField,
} from '../schemas/fields';
import { changing, listing, pageInput, reading, searchField } from './kinds';
import { passengerTagSchema } from './trips';

const listedCompanySchema = z.object({
  id: idField,
  name: z.string(),
  employees: z.int(),
  createdAt: instantField,
});
export type ListedCompany = z.infer<typeof listedCompanySchema>;

export const companyEndpoints = {
  findCompanies: {
    ...listing,
    summary: 'Company accounts, by name',
    path: '/console/companies',
    input: pageInput.extend({ q: searchField }),
    reply: z.array(listedCompanySchema),
  },
  inspectCompany: {
    ...reading,
    summary: 'One company account',
    path: '/console/companies/:id',
    input: byId,
    reply: listedCompanySchema,
  },
  addCompany: {
    ...changing,
    summary: 'Open a company account',
    path: '/console/companies',
    input: z.object({ name: nameField }),
    reply: byId,
  },
  renameCompany: {
    ...changing,
    summary: "Rename a company, in its employees' apps too",
    method: 'patch',
    path: '/console/companies/:id',
    input: byId.extend({ name: nameField }),
  },
  listEmployees: {
    ...listing,
    summary: 'Who can charge trips to a company, by name or phone',
    path: '/console/companies/:id/employees',
    input: pageInput.extend({ id: idField, q: searchField }),
    reply: z.array(passengerTagSchema.extend({ id: idField })),
  },
  linkEmployee: {
    ...changing,
    summary: 'Let the account with this phone charge trips to a company',
    path: '/console/companies/:id/employees',
    input: byId.extend({ phone: phoneField }),
    reply: z.object({ userId: idField }),
  },
  unlinkEmployee: {
    ...changing,
    summary: 'Stop that. Trips that she has already requested are still billed',
    method: 'delete',
    path: '/console/companies/:id/employees/:userId',
    input: byId.extend({ userId: idField }),
  },
  exportCompanyTrips: {
    ...reading,
    summary: 'The trips billed to a company that ended in a month, as CSV',
    path: '/console/companies/:id/trips',
    input: byId.extend({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) }),
    reply: z.object({ fileName: z.string(), csv: z.string() }),
  },
} as const satisfies EndpointTable;
