// A short way to define a model. Constraints live in the migrations alone.
import { randomUUID } from 'node:crypto';
import { DataTypes, type Model, type Optional } from 'sequelize';

type NullableKeys<Row> = {
  [Key in keyof Row]: null extends Row[Key] ? Key : never;
}[keyof Row];

/** An instance. Its id, nullable and `Defaulted` columns may be left out. */
export type Stored<
  Row extends object,
  Defaulted extends keyof Row = never,
> = Row &
  Model<Row, Optional<Row, Defaulted | NullableKeys<Row> | ('id' & keyof Row)>>;

export const idColumn = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: () => randomUUID(),
});
