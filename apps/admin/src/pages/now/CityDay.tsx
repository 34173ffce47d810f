// A day's trips, waits, income and CO2.
import { durationText, pesos } from '@ohtli/contract';
import type { DayFigures } from '@ohtli/contract/console';
import {
  cashOutline,
  checkmarkDoneOutline,
  leafOutline,
  timeOutline,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Figures } from '../../components/Figures';
import { Loaded } from '../../components/Loaded';
import { useAddressText } from '../../hooks/useAddress';
import { useReply } from '../../hooks/useReply';
import { numberText } from '../../utils/formats';
import { endedIn, HourlyChart } from './HourlyChart';

function DayTotals({ hours, medianWaitS, income, co2OffsetKg }: DayFigures) {
  const { t } = useTranslation();
  const completed = hours.reduce((sum, hour) => sum + hour.completed, 0);
  const ended = hours.reduce((sum, hour) => sum + endedIn(hour), 0);
  return (
    <Figures
      figures={[
        {
          icon: checkmarkDoneOutline,
          label: t('now.completed'),
          value: numberText(completed),
          about: t('now.ofEnded', { total: numberText(ended) }),
        },
        {
          icon: timeOutline,
          label: t('now.wait'),
          value: medianWaitS === null ? '–' : durationText(medianWaitS),
          about: t('now.waitAbout'),
        },
        {
          icon: cashOutline,
          label: t('now.income'),
          value: pesos(income),
          about: t('now.incomeAbout'),
        },
        {
          icon: leafOutline,
          label: t('now.co2'),
          value: `${numberText(co2OffsetKg)} kg`,
          about: t('now.co2About'),
        },
      ]}
    />
  );
}

export function CityDay({ cityId }: { cityId: string }) {
  const { t } = useTranslation();
  const [day, setDay] = useAddressText('day');
  const source = useReply(
    'getDayFigures',
    { id: cityId, day: day || undefined },
    { refetchInterval: 30_000 }
  );

  return (
    <>
      <div className="flex items-center justify-between gap-4">
        <h2 className="text-heading font-bold">{t('now.summary')}</h2>
        <input
          type="date"
          min="2000-01-01"
          max="2099-12-31"
          aria-label={t('now.day')}
          defaultValue={day || source.data?.day}
          onChange={({ target }) =>
            target.validity.valid && setDay(target.value)
          }
          className="control"
        />
      </div>
      <Loaded source={source}>
        {(figures) => (
          <>
            <DayTotals {...figures} />
            <HourlyChart hours={figures.hours} />
          </>
        )}
      </Loaded>
    </>
  );
}
