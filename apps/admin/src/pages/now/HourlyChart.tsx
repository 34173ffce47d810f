// Stacked bars of how each hour's trips ended.
import type { DayFigures } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Legend } from '../../components/Legend';
import { Panel } from '../../components/Panel';
import { hourText, numberText } from '../../utils/formats';

type Hour = DayFigures['hours'][number];

const SERIES = [
  { ending: 'completed', colour: 'bg-brand' },
  { ending: 'cancelled', colour: 'bg-muted/50' },
  { ending: 'no_driver', colour: 'bg-warning' },
] as const;

export const endedIn = (hour: Hour): number =>
  hour.completed + hour.cancelled + hour.no_driver;

const GRID = [4, 3, 2, 1, 0];

/** A round distance between grid lines, so that four of them hold `most`. */
function gridStep(most: number): number {
  const least = Math.max(1, most / 4);
  const unit = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(least / unit) * unit;
}

export function HourlyChart({ hours }: { hours: Hour[] }) {
  const { t } = useTranslation();
  const step = gridStep(Math.max(...hours.map(endedIn)));
  const series = SERIES.map((one) => ({
    ...one,
    label: t(`trips.groups.${one.ending}`),
  }));

  const barOf = (tally: Hour, hour: number) => (
    <div
      key={hour}
      role="img"
      title={[
        hourText(hour),
        ...series.map(({ ending, label }) => `${label}: ${tally[ending]}`),
      ].join('\n')}
      className="relative flex flex-1 flex-col-reverse px-[0.5%] hover:bg-line/40"
    >
      {series.map(({ ending, colour }) => (
        <div
          key={ending}
          className={colour}
          style={{ height: `${(25 * tally[ending]) / step}%` }}
        />
      ))}
      {hour % 3 === 0 && (
        <span className="absolute -bottom-6 left-1/2 -translate-x-1/2">
          {hourText(hour)}
        </span>
      )}
    </div>
  );

  return (
    <Panel title={t('now.byHour')} actions={<Legend entries={series} />}>
      <div className="relative mb-5 ml-9 mt-2 flex h-40 flex-col justify-between text-caption tabular-nums text-muted">
        {GRID.map((line) => (
          <div key={line} aria-hidden className="relative border-t border-line">
            <span className="absolute -top-2 right-full mr-2 whitespace-nowrap">
              {numberText(line * step)}
            </span>
          </div>
        ))}
        <div className="absolute inset-0 flex">{hours.map(barOf)}</div>
      </div>
    </Panel>
  );
}
