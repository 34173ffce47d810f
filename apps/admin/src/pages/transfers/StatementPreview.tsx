// What applying a statement would do with each of its deposits.
import type { ReplyOf } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { dayText } from '../../utils/formats';
import { depositColumns, verdictTone } from './deposit-columns';

export function StatementPreview({
  deposits,
  lateTripIds,
  reaches,
}: ReplyOf<'previewStatement'>) {
  const { t } = useTranslation();
  const verdicts = deposits.map(({ status }) => status);
  return (
    <>
      <p className="flex flex-wrap items-center gap-2">
        <b className="mr-auto font-semibold">
          {t('transfers.reaches', { day: dayText(reaches) })}
        </b>
        {[...new Set(verdicts)].map((verdict) => (
          <Pill key={verdict} tone={verdictTone(verdict)}>
            {t(`transfers.verdicts.${verdict}`)}:{' '}
            {verdicts.filter((each) => each === verdict).length}
          </Pill>
        ))}
      </p>
      <div className="rounded-choice border border-line">
        <RecordTable
          source={{ data: deposits.map((deposit, id) => ({ ...deposit, id })) }}
          columns={depositColumns(t)}
          empty={t('transfers.noDeposits')}
        />
      </div>
      {lateTripIds.length > 0 && (
        <Callout kind="caution">
          {t('transfers.late', { total: lateTripIds.length })}
        </Callout>
      )}
    </>
  );
}
