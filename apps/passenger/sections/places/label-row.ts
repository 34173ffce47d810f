// The icon and title of a saved place's row.
import { t } from 'i18next';
import type { PlaceLabel } from '../../types/routes';

const ICONS = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'bookmark-outline',
} as const;

export const labelRow = ({ kind, name }: PlaceLabel) => ({
  icon: ICONS[kind],
  title: kind === 'other' ? name : t(`places.${kind}`),
});
