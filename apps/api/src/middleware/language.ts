// The language that a caller asked for. Spanish unless she prefers English.
import { LANGS, type Lang } from '@ohtli/contract';
import type { Request } from 'express';

export const languageOf = (request: Request): Lang =>
  request.acceptsLanguages(...LANGS) === 'en' ? 'en' : 'es';
