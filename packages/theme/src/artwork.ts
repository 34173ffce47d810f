// Drawings that more than one front end shows, as SVG text.
import { PALETTES } from './palette';

const { brand, card, ink } = PALETTES.light;

/** An O drawn as a road. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="26" fill="${brand}"/>
  <circle cx="48" cy="48" r="26" fill="none" stroke="${card}" stroke-width="17"/>
  <circle cx="48" cy="48" r="26" fill="none" stroke="${brand}" stroke-width="2.6" stroke-linecap="round" stroke-dasharray="9 11.42"/>
</svg>`;

export const CAR_SIZE = 36;

/** Seen from above, facing north. */
export const CAR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 36">
  <path d="M18 2c5 0 7.5 2.4 7.5 7v19.5c0 3.8-2.5 5.5-7.5 5.5s-7.5-1.7-7.5-5.5V9c0-4.6 2.5-7 7.5-7z" fill="${ink}" stroke="${card}" stroke-width="1.5"/>
  <path d="M12.6 11.2q5.4-2.8 10.8 0l-1.1 4.4h-8.6zM13.8 25h8.4l.8 3.3q-5 1.9-10 0z" fill="#A7F3D0"/>
  <path d="M12.8 5.8l2-1.3M23.2 5.8l-2-1.3" stroke="#FDE68A" stroke-width="1.3" stroke-linecap="round"/>
</svg>`;
