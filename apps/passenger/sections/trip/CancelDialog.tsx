// Cancelling: what it costs is shown before she confirms.
import {
  cancelFeeAt,
  freeCancellationEnd,
  pesos,
  secondsBetween,
  type TripSummary,
} from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelTrip } from '../../api/trips';
import { CapsuleChoice } from '../../components/Capsule';
import { DialogShell } from '../../components/DialogShell';
import { Notice } from '../../components/Notice';
import { PricePanel } from '../../components/PricePanel';
import { Txt } from '../../components/Txt';
import { useServerNow } from '../../hooks/useServerNow';
import { countdownText } from '../../utils/countdown';
import { failureText, isRefusal, Unanswered } from '../../utils/failures';
import { methodName, wordingFor } from '../../utils/labels';

const REASONS = ['plans', 'wait', 'address', 'driver'] as const;

export function CancelDialog({
  trip,
  onClose,
}: {
  trip: TripSummary;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const now = useServerNow();
  const [reason, setReason] = useState<string>();
  const cancel = useMutation({ mutationFn: cancelTrip, onSuccess: onClose });
  const { error } = cancel;

  // The server may know of a fee before this phone does.
  const fee = isRefusal(error, 'fee_changed')
    ? Number(error.body.fee)
    : cancelFeeAt(trip, now);
  const freeFor =
    trip.driverAssignedAt &&
    countdownText(
      secondsBetween(now, freeCancellationEnd(trip.driverAssignedAt))
    );

  return (
    <DialogShell
      title={t('trip.cancelTitle', wordingFor(trip))}
      failure={
        error instanceof Unanswered
          ? t('trip.notCancelled', wordingFor(trip))
          : error && failureText(error)
      }
      actions={[
        {
          look: 'danger',
          label: fee
            ? t('trip.cancelAndPay', { fee: pesos(fee) })
            : t('trip.cancelForFree'),
          busy: cancel.isPending,
          onPress: () =>
            cancel.mutate({ id: trip.id, acceptedFee: fee, reason }),
        },
      ]}
      dismiss={{ label: t('trip.keep', wordingFor(trip)), onPress: onClose }}
    >
      {fee ? (
        <PricePanel
          title={t('trip.cancelFee')}
          detail={t('trip.cancelFeeHint')}
          centavos={fee}
        />
      ) : (
        <Notice
          look="good"
          icon="checkmark-circle"
          text={freeFor ? t('trip.freeFor', { time: freeFor }) : t('trip.free')}
        />
      )}
      {fee > 0 && (
        <Txt kind="secondary">
          {t(`payments.fee.${trip.paymentMethod.kind}`, {
            name: methodName(trip.paymentMethod),
          })}
        </Txt>
      )}
      <Txt kind="small">{t('trip.reason')}</Txt>
      <CapsuleChoice
        label={t('trip.reason')}
        value={reason}
        onChange={setReason}
        options={REASONS.map((key) => t(`trip.reasons.${key}`)).map(
          (label) => ({ label, value: label })
        )}
      />
    </DialogShell>
  );
}
