// The Leaflet map of the public pages, the console and the browser app.
export { WebMap, type WebMapProps } from './WebMap';
