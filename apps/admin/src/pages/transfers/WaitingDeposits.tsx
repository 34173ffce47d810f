// Deposits that matched nothing. Each is given to a trip, or set aside.
import { exactPesos, type ReplyOf } from '@ohtli/contract';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Finder } from '../../components/FilterBar';
import { FormButton } from '../../components/form/FormButton';
import { Remark } from '../../components/form/Labelled';
import { Loaded, Nothing } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { PassengerLines } from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { usePagedReply, useReply } from '../../hooks/useReply';
import { momentText } from '../../utils/formats';
import { depositColumns } from './deposit-columns';

type Waiting = ReplyOf<'listWaitingDeposits'>[number];

/** It starts from the trip that the reference names, or those of that amount. */
function DueChoice({ status, reference, amount }: Waiting) {
  const { t } = useTranslation();
  const { register, setValue } = useFormContext();
  const [q, setQ] = useState(
    (status === 'wrong_amount' && reference) || exactPesos(amount)
  );
  const source = usePagedReply('findDues', { q });

  // A choice that has left the list must not be sent.
  function search(text: string) {
    setValue('tripId', null);
    setQ(text);
  }

  return (
    <div>
      <Finder label={t('transfers.searchDues')} text={q} onSearch={search} />
      <div className="max-h-72 space-y-2 overflow-y-auto">
        <Loaded source={source}>
          {(dues) =>
            dues.map((due) => (
              <label
                key={due.id}
                className="flex cursor-pointer items-center gap-3 rounded-choice border border-line px-4 py-2.5 has-[:checked]:border-brand has-[:checked]:bg-tint"
              >
                <input
                  type="radio"
                  value={due.id}
                  className="size-4"
                  {...register('tripId')}
                />
                <PassengerLines {...due} />
                <span className="ml-auto text-right">
                  <TwoLines
                    main={exactPesos(due.amount)}
                    under={`${due.reference} · ${momentText(due.createdAt)}`}
                  />
                </span>
              </label>
            ))
          }
        </Loaded>
        {source.data?.length === 0 && <Nothing text={t('transfers.noDues')} />}
      </div>
      <Remark name="tripId" />
    </div>
  );
}

function Decision(deposit: Waiting) {
  const { t } = useTranslation();
  const values = { id: deposit.id };
  const amount = exactPesos(deposit.amount);
  return (
    <div className="flex justify-end gap-2">
      <FormButton
        endpoint="dismissDeposit"
        values={values}
        look="quiet"
        destructive
        label={t('transfers.dismiss')}
        about={t('transfers.dismissAbout', { amount })}
      />
      <FormButton
        endpoint="assignDeposit"
        values={values}
        label={t('transfers.assign')}
        title={t('transfers.assignTitle', { amount })}
        about={t('transfers.assignAbout')}
      >
        <DueChoice {...deposit} />
      </FormButton>
    </div>
  );
}

export function WaitingDeposits() {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <RecordTable<Waiting>
        source={useReply('listWaitingDeposits', {})}
        empty={t('transfers.noneWaiting')}
        columns={[
          ...depositColumns(t),
          { cell: (deposit) => <Decision {...deposit} /> },
        ]}
      />
    </Panel>
  );
}
