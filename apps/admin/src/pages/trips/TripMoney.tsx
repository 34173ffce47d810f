// What a trip cost, each movement of its money, and what can be put right.
import { exactPesos, pesos } from '@ohtli/contract';
import type { TripDossier } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { NumberField } from '../../components/form/fields';
import { FormButton } from '../../components/form/FormButton';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Steps } from '../../components/Steps';
import { TwoLines } from '../../components/TwoLines';
import { momentText } from '../../utils/formats';

function Adjustments({ id, paid, due }: TripDossier) {
  const { t } = useTranslation();
  return (
    <div className="grid grid-flow-col gap-2 empty:hidden">
      {paid > 0 && (
        <FormButton
          endpoint="refundPayment"
          values={{ id, paid, amount: paid }}
          label={t('ledger.refund')}
          about={t('ledger.refundAbout')}
        >
          <NumberField
            name="amount"
            unit="pesos"
            label={t('ledger.amount')}
            hint={t('ledger.refundLimit', { amount: pesos(paid) })}
          />
        </FormButton>
      )}
      {due && (
        <FormButton
          endpoint="waiveDue"
          values={{ id }}
          label={t('ledger.waive')}
          about={t('ledger.waiveAbout', { amount: pesos(due.amount) })}
        />
      )}
    </div>
  );
}

export function TripMoney(trip: TripDossier) {
  const { t } = useTranslation();
  const { due, cancelFee, paymentMethod: method } = trip;
  const methodName =
    method.kind === 'corporate'
      ? method.label
      : t(`payments.kinds.${method.kind}`);
  const state = (
    <Pill tone={due ? 'waiting' : trip.paid > 0 ? 'good' : 'idle'}>
      {t(`payments.states.${trip.paymentStatus}`)}
    </Pill>
  );

  return (
    <Panel title={t('ledger.title')} actions={state}>
      <div className="flex items-center justify-between gap-4 rounded-choice bg-tint px-4 py-3">
        <TwoLines
          main={t(cancelFee ? 'trips.cancelFee' : 'trips.fare')}
          under={
            method.last4 ? `${methodName} •••• ${method.last4}` : methodName
          }
        />
        <b className="text-title text-action">
          {pesos(cancelFee || trip.fare)}
        </b>
      </div>
      <Steps
        steps={trip.ledger.map(({ kind, at, amount }) => ({
          main: t(`ledger.kinds.${kind}`),
          under: momentText(at, trip.utcOffsetMin),
          beside: exactPesos(amount),
        }))}
      />
      {due && (
        <Callout kind="caution">
          {t('ledger.due', {
            amount: pesos(due.amount),
            reference: due.transfer.reference,
          })}
        </Callout>
      )}
      <Adjustments {...trip} />
    </Panel>
  );
}
