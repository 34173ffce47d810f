// The pieces that both driver pages show.
import type { ListedDriver } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { Stars } from '../../components/Stars';

const TONES = {
  free: 'good',
  busy: 'moving',
  offline: 'idle',
  suspended: 'bad',
} as const;

export function DutyPill({ duty }: ListedDriver) {
  const { t } = useTranslation();
  return <Pill tone={TONES[duty]}>{t(`drivers.duties.${duty}`)}</Pill>;
}

export function PlateTag({ plate }: ListedDriver) {
  return (
    <span className="whitespace-nowrap rounded-md border-[1.5px] border-ink px-1.5 py-0.5 text-caption font-bold">
      {plate}
    </span>
  );
}

export function AverageRating({ stars }: ListedDriver) {
  const { t } = useTranslation();
  const count = stars.reduce((sum, times) => sum + times);
  if (count === 0)
    return <span className="text-muted">{t('drivers.unrated')}</span>;

  const total = stars.reduce(
    (sum, times, index) => sum + times * (index + 1),
    0
  );
  const average = (total / count).toFixed(1);
  return (
    <span className="flex items-center gap-2">
      <b>{average}</b>
      <Stars stars={Number(average)} />
      <span className="text-secondary text-muted">({count})</span>
    </span>
  );
}
