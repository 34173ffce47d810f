// Ohtli's colours. Every front end takes them from here, by name.

const light = {
  /** Marks, selection and progress. Too pale for text. */
  brand: '#10B981',
  /** Buttons, links and prices. */
  action: '#047857',
  'on-action': '#FFFFFF',
  tint: '#F0FDF4',
  badge: '#D1FAE5',
  page: '#F9FAFB',
  card: '#FFFFFF',
  ink: '#111827',
  muted: '#4B5563',
  line: '#E5E7EB',
  well: '#F3F4F6',
  danger: '#B91C1C',
  'danger-tint': '#FEF2F2',
  /** Stars and marks. Too pale for text. */
  warning: '#F59E0B',
  'warning-tint': '#FEF3C7',
  /** Her own position, and marks. */
  info: '#3B82F6',
  'info-tint': '#EFF6FF',
  scrim: '#030712',
};

export type Colour = keyof typeof light;
export type Colours = Record<Colour, string>;

const dark: Colours = {
  ...light,
  action: '#34D399',
  'on-action': '#111827',
  tint: '#064E3B',
  badge: '#022C22',
  page: '#111827',
  card: '#1F2937',
  ink: '#F9FAFB',
  muted: '#B4BAC4',
  line: '#374151',
  well: '#374151',
  danger: '#FCA5A5',
  'danger-tint': '#4C1D1D',
  'warning-tint': '#45320B',
  'info-tint': '#1E3050',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const SOFT_SHADOW = '0px 2px 10px rgba(17, 24, 39, 0.08)';
