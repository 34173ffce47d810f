// The transfers that are expected, and the debts.
import { exactPesos } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { PassengerLines } from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { usePagedReply } from '../../hooks/useReply';
import { momentText, shortId } from '../../utils/formats';

const TONES = { expected: 'waiting', owed: 'bad', paying: 'moving' } as const;

export function FoundDues({ q }: { q: string }) {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <RecordTable
        source={usePagedReply('findDues', { q })}
        empty={t('transfers.noDues')}
        linkOf={({ id }) => `/trips/${id}`}
        columns={[
          {
            heading: t('trips.one'),
            cell: (due) => (
              <TwoLines
                main={shortId(due.id)}
                under={momentText(due.createdAt)}
              />
            ),
          },
          {
            heading: t('trips.passenger'),
            cell: (due) => <PassengerLines {...due} />,
          },
          {
            heading: t('ledger.reference'),
            cell: ({ reference }) => reference,
          },
          {
            heading: t('common.status'),
            cell: ({ state }) => (
              <Pill tone={TONES[state]}>
                {t(`transfers.dueStates.${state}`)}
              </Pill>
            ),
          },
          {
            heading: t('ledger.amount'),
            numeric: true,
            cell: ({ amount }) => exactPesos(amount),
          },
        ]}
      />
    </Panel>
  );
}
