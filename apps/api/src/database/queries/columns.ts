// Select lists made from field names, so a query returns a reply's own shape.

/** `columns('t', ['userId'])` is `t.user_id as "userId"`. */
export const columns = (table: string, fields: string[]): string =>
  fields
    .map((field) => {
      const column = field.replace(/[A-Z]/g, '_$&').toLowerCase();
      return `${table}.${column} as "${field}"`;
    })
    .join(', ');
