// Paying a debt by card or PayPal. It stays open until the charge goes through,
// when the debt goes and takes the dialog with it.
import { pesos, processedKindField, type Due } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payDue } from '../../api/payments';
import { DialogShell } from '../../components/DialogShell';
import { usePreferredMethod } from '../../hooks/usePayMethod';
import { failureText } from '../../utils/failures';
import { MethodChoice } from './MethodChoice';

const KINDS = processedKindField.options;

interface Props {
  due: Due;
  onClose: () => void;
}

export function PayDueDialog({ due, onClose }: Props) {
  const { t } = useTranslation();
  const [pickedId, pick] = useState<string | null>(null);
  const method = usePreferredMethod(pickedId, KINDS);
  const { error, ...payment } = useMutation({ mutationFn: payDue });
  const bounced = payment.isSuccess && due.state === 'owed';

  return (
    <DialogShell
      title={t('payments.pay', { amount: pesos(due.amount) })}
      text={t('payments.payHint')}
      failure={bounced ? t('payments.bounced') : error && failureText(error)}
      actions={[
        {
          label: t('payments.payNow'),
          busy: payment.isPending || due.state === 'paying',
          disabled: !method,
          onPress: () =>
            method &&
            payment.mutate({ tripId: due.tripId, paymentMethodId: method.id }),
        },
      ]}
      dismiss={{ label: t('payments.close'), onPress: onClose }}
    >
      <MethodChoice kinds={KINDS} chosenId={method?.id} onChoose={pick} />
    </DialogShell>
  );
}
