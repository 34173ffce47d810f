// The phone's dialer and messages, neither of which needs a data connection.
import { spacedPhone } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../contexts/services';
import { toastProblem } from '../utils/toast';

const BEFORE_BODY = Platform.OS === 'ios' ? '&' : '?';

export function usePhoneApps() {
  const { t } = useTranslation();
  const { system } = useServices();
  const open = (url: string, otherwise: string) =>
    void system.open(url).catch(() => toastProblem(otherwise));
  return {
    dial: (phone: string) =>
      open(
        `tel:${phone}`,
        t('safety.dialYourself', { phone: spacedPhone(phone) })
      ),
    draftText: (phone: string, body: string) =>
      open(
        `sms:${phone}${BEFORE_BODY}body=${encodeURIComponent(body)}`,
        t('safety.noMessagesApp')
      ),
  };
}
