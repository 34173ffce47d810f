// Arithmetic on instants, however each side holds them.

export type Moment = Date | string | number;

export const addSeconds = (moment: Moment, seconds: number): Date =>
  new Date(new Date(moment).getTime() + seconds * 1000);

export const secondsBetween = (from: Moment, to: Moment): number =>
  (new Date(to).getTime() - new Date(from).getTime()) / 1000;
