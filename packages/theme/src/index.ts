// Design tokens and shared drawings.
export * from './artwork';
export * from './map';
export * from './palette';
