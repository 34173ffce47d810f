// Select lists made from field names, so a query returns a reply's own shape.

export const columnOf = (field: string): string =>
  field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** `columns('t', ['userId'])` is `t.user_id as "userId"`. */
export const columns = (table: string, fields: string[]): string =>
  fields.map((field) => `${table}.${columnOf(field)} as "${field}"`).join(', ');
