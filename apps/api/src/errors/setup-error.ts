// A fault that whoever runs the server can mend: one line, and no stack.

export class SetupError extends Error {}

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** For the `catch` of an entry point. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
