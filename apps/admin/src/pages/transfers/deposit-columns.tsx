// How a deposit is shown, before and after its statement is applied.
import { exactPesos } from '@ohtli/contract';
import type { BankDeposit } from '@ohtli/contract/console';
import type { TFunction } from 'i18next';
import { Pill, type Tone } from '../../components/Pill';
import type { RecordColumn } from '../../components/RecordTable';
import { TripLink } from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { dayText } from '../../utils/formats';

export const verdictTone = (status: BankDeposit['status']): Tone =>
  status === 'matched' ? 'good' : status === 'repeated' ? 'idle' : 'waiting';

export const depositColumns = (t: TFunction): RecordColumn<BankDeposit>[] => [
  {
    heading: t('common.date'),
    cell: ({ date }) => (
      <span className="whitespace-nowrap">{dayText(date)}</span>
    ),
  },
  {
    heading: t('ledger.reference'),
    cell: ({ reference, description }) => (
      <div className="max-w-sm">
        <TwoLines main={reference ?? '–'} under={description} />
      </div>
    ),
  },
  {
    heading: t('ledger.amount'),
    numeric: true,
    cell: ({ amount }) => <b className="font-semibold">{exactPesos(amount)}</b>,
  },
  {
    heading: t('transfers.result'),
    cell: ({ status }) => (
      <Pill tone={verdictTone(status)}>
        {t(`transfers.verdicts.${status}`)}
      </Pill>
    ),
  },
  {
    heading: t('trips.one'),
    cell: ({ tripId }) => tripId && <TripLink id={tripId} />,
  },
];
