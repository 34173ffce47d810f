// The four kinds of console endpoint. Each entry spreads one and adds its own.
import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import {
  blankable,
  byId,
  idField,
  noInput,
  noReply,
  textField,
} from '../schemas/fields';

export const searchField = blankable(textField(LIMITS.searchLength));
export const pageInput = z.object({ cursor: idField.optional() });
export const fileInput = z.object({ file: z.instanceof(Uint8Array) });

export const reading = {
  method: 'get',
  access: 'operator',
  input: noInput,
} as const;

export const listing = { ...reading, input: pageInput, paged: true } as const;

export const changing = {
  method: 'post',
  access: 'operator',
  input: byId,
  reply: noReply,
} as const;

export const uploading = {
  ...changing,
  input: fileInput,
  upload: true,
} as const;
