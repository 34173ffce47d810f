// Making and checking operators' passwords.
import { randomBytes } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const COST = 12;

// bcrypt shares its threads with routing, which a flood of guesses must not slow.
const oneAtATime = pLimit(1);

/** No password matches it, and it takes as long to check as any other. */
const NOBODY = bcrypt.genSaltSync(COST).padEnd(60, '.');

export const randomPassword = (): string => randomBytes(12).toString('hex');

export const digestOf = (password: string): Promise<string> =>
  oneAtATime(() => bcrypt.hash(password, COST));

export const matchesDigest = (password: string, digest?: string | null) =>
  oneAtATime(() => bcrypt.compare(password, digest ?? NOBODY));
