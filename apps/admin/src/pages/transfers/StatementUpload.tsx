// A bank's file is read and shown first, and applied only when asked.
import { pesos, Refused, type InputOf } from '@ohtli/contract';
import { DATE_ORDERS } from '@ohtli/contract/console';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askServer } from '../../api/server';
import { Callout } from '../../components/Callout';
import { FileDrop } from '../../components/FileDrop';
import { EndpointForm } from '../../components/form/EndpointForm';
import { Failure } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { Press } from '../../components/Press';
import { announce } from '../../store/notices';
import { StatementPreview } from './StatementPreview';

function OneStatement({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const preview = useMutation({
    mutationFn: (upload: InputOf<'previewStatement'>) =>
      askServer('previewStatement', upload),
  });
  const { data, error, variables: upload } = preview;
  const asksForOrder =
    error instanceof Refused && error.code === 'statement_dates_ambiguous';
  const hasNews =
    data &&
    (data.lateTripIds.length > 0 ||
      data.deposits.some(({ status }) => status !== 'repeated'));

  return (
    <Panel title={t('transfers.statement')}>
      <FileDrop
        label={t('transfers.file')}
        hint={t('transfers.fileHint')}
        busy={preview.isPending}
        onFile={(file) => preview.mutate({ file })}
      />
      <Failure source={preview} />
      {upload && asksForOrder && (
        <div className="flex flex-wrap gap-2">
          {DATE_ORDERS.map((dateOrder) => (
            <Press
              key={dateOrder}
              onClick={() => preview.mutate({ ...upload, dateOrder })}
            >
              {t(`transfers.dateOrders.${dateOrder}`)}
            </Press>
          ))}
        </div>
      )}
      {data && <StatementPreview {...data} />}
      {data && !hasNews && (
        <Callout kind="hint">{t('transfers.nothingNew')}</Callout>
      )}
      {hasNews && (
        <EndpointForm
          endpoint="applyStatement"
          values={upload}
          label={t('transfers.apply')}
          onDone={({ matched, amount }) =>
            announce(t('transfers.applied', { matched, amount: pesos(amount) }))
          }
          onClose={onClose}
        />
      )}
    </Panel>
  );
}

export function StatementUpload() {
  const [turn, setTurn] = useState(0);
  return <OneStatement key={turn} onClose={() => setTurn(turn + 1)} />;
}
