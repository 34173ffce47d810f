// Asks for another code, once the wait between codes is over.
import { secondsBetween, WAITS } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askForCode } from '../../api/session';
import { ActionButton } from '../../components/ActionButton';
import { useTicking } from '../../hooks/useServerNow';
import { toastDone, toastFailure } from '../../utils/toast';

interface Props {
  phone: string;
  /** By the phone's clock. */
  sentAt: number;
  onSent: () => void;
}

export function ResendCode({ phone, sentAt, onSent }: Props) {
  const { t } = useTranslation();
  const waitedS = Math.max(0, secondsBetween(sentAt, useTicking(Date.now)));
  const seconds = Math.ceil(WAITS.codeResend - waitedS);
  const resend = useMutation({
    mutationFn: () => askForCode(phone),
    onError: toastFailure,
    onSuccess() {
      toastDone(t('signIn.resent'));
      onSent();
    },
  });
  return (
    <ActionButton
      look="link"
      label={
        seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')
      }
      disabled={seconds > 0}
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
