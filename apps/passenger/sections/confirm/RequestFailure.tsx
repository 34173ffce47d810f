// Why her request made no trip. If payment is why, she can mend it from here.
import { pesos, Refused, type Quote, type ServiceCity } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { DialogShell } from '../../components/DialogShell';
import { FailureNotice } from '../../components/Notice';
import { payRideWith, usePayMethod } from '../../hooks/usePayMethod';
import { useScreens } from '../../hooks/useScreens';
import { failureText } from '../../utils/failures';
import { MethodChoice } from '../payments/MethodChoice';

const METHOD_TROUBLES = [
  'payment_declined',
  'payment_pending',
  'approval_required',
  'processor_unavailable',
  'payment_method_unknown',
  'payment_method_not_accepted',
];

interface Props {
  failure: Error;
  quote: Quote;
  city: ServiceCity;
  onRetry: () => void;
  onClose: () => void;
}

export function RequestFailure({
  failure,
  quote,
  city,
  onRetry,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const screens = useScreens();
  const method = usePayMethod(city);
  const code = failure instanceof Refused ? failure.code : '';
  const text = failureText(failure);
  const dismiss = { label: t('common.notNow'), onPress: onClose };

  function goAndPay() {
    onClose();
    screens.navigate('PaymentMethods');
  }

  if (code === 'unpaid_trips') {
    const actions = [{ label: t('payments.goAndPay'), onPress: goAndPay }];
    return (
      <DialogShell
        title={t('payments.unpaidTrips')}
        text={text}
        actions={actions}
        dismiss={dismiss}
      />
    );
  }
  if (!METHOD_TROUBLES.includes(code)) return <FailureNotice text={text} />;

  const label = t('ride.acceptFare', { fare: pesos(quote.fare) });
  return (
    <DialogShell
      title={t(
        code === 'payment_declined'
          ? 'payments.declined'
          : 'payments.notRequested'
      )}
      text={text}
      actions={[{ label, onPress: onRetry }]}
      dismiss={dismiss}
    >
      <MethodChoice
        kinds={city.paymentKinds}
        chosenId={method?.id}
        onChoose={payRideWith}
      />
    </DialogShell>
  );
}
