// All her methods. The one that she picks becomes her default.
import type { PayMethod } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseDefaultMethod, removePayMethod } from '../../api/payments';
import { DialogShell } from '../../components/DialogShell';
import { Panel } from '../../components/Panel';
import { usePreferredMethod } from '../../hooks/usePayMethod';
import { failureText } from '../../utils/failures';
import { methodName } from '../../utils/labels';
import { toastFailure } from '../../utils/toast';
import { MethodChoice } from './MethodChoice';

interface RemovalProps {
  method: PayMethod;
  onClose: () => void;
}

function RemovalDialog({ method, onClose }: RemovalProps) {
  const { t } = useTranslation();
  const removal = useMutation({
    mutationFn: removePayMethod,
    onSuccess: onClose,
  });
  return (
    <DialogShell
      title={t('payments.removeTitle', { name: methodName(method) })}
      text={t('payments.removeHint')}
      failure={removal.error && failureText(removal.error)}
      actions={[
        {
          look: 'danger',
          label: t('payments.remove'),
          busy: removal.isPending,
          onPress: () => removal.mutate(method.id),
        },
      ]}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    />
  );
}

export function HerMethods() {
  const { t } = useTranslation();
  const [unwanted, setUnwanted] = useState<PayMethod | null>(null);
  const choice = useMutation({
    mutationFn: chooseDefaultMethod,
    onError: toastFailure,
    // Quick taps reach the server in order.
    scope: { id: 'default-method' },
  });
  const chosen = usePreferredMethod(choice.isPending ? choice.variables : null);

  return (
    <Panel title={t('payments.default')} hint={t('payments.defaultHint')}>
      <MethodChoice
        chosenId={chosen?.id}
        onChoose={choice.mutate}
        onRemove={setUnwanted}
      />
      {unwanted && (
        <RemovalDialog method={unwanted} onClose={() => setUnwanted(null)} />
      )}
    </Panel>
  );
}
