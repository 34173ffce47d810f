// The bridge between the contract's text instants and the server's Dates.

type InstantKey = `${string}At` | 'at' | 'scheduledFor';

/**
 * A shape of the contract as the server holds it. Its instants are Dates,
 * which JSON then spells in ISO 8601.
 */
export type Dated<Shape> = Shape extends object
  ? {
      [Key in keyof Shape]: Key extends InstantKey
        ? Date | Exclude<Shape[Key], string>
        : Dated<Shape[Key]>;
    }
  : Shape;
