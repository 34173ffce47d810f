// Lets the database decide whether a name is free.
import { UniqueConstraintError } from 'sequelize';
import { Refusal } from '../../errors/refusal';

/** For a `catch`: blames `field` for a broken unique constraint. */
export const ifTaken =
  (field: string, value: string) =>
  (error: unknown): never => {
    throw error instanceof UniqueConstraintError
      ? new Refusal('already_taken', { field, values: { value } })
      : error;
  };
