// The last question before her account is deleted.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/deletion';
import { DialogShell } from '../../components/DialogShell';
import { failureText } from '../../utils/failures';
import { toastDone } from '../../utils/toast';

export function DeletionDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toastDone(t('done')),
  });
  return (
    <DialogShell
      title={t('sure')}
      text={t('sureHint')}
      failure={error && failureText(error)}
      actions={[
        {
          look: 'danger',
          label: t('confirm'),
          busy: isPending,
          onPress: mutate,
        },
      ]}
      dismiss={{ label: t('keep'), onPress: onClose }}
    />
  );
}
