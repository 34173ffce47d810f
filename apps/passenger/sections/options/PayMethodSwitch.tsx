// How she will pay for this ride, and the way to change it.
import type { ServiceCity } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payMethodsQuery } from '../../api/payments';
import { Capsule, CapsuleChoice } from '../../components/Capsule';
import { DialogShell } from '../../components/DialogShell';
import { usePayMethod } from '../../hooks/usePayMethod';
import { useRideDraft } from '../../store/ride';
import { methodName } from '../../utils/labels';

export function PayMethodSwitch({ city }: { city?: ServiceCity }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const method = usePayMethod(city);
  const { data: methods = [] } = useQuery(payMethodsQuery);
  const title = t('ride.payMethod');
  const label = method ? methodName(method) : title;

  return (
    <>
      <Capsule
        icon="wallet-outline"
        label={label}
        name={`${title}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DialogShell
          title={title}
          actions={[]}
          dismiss={{ label: t('common.done'), onPress: () => setOpen(false) }}
        >
          <CapsuleChoice
            label={title}
            value={method?.id}
            options={methods
              .filter(({ kind }) => city?.paymentKinds.includes(kind))
              .map((each) => ({ value: each.id, label: methodName(each) }))}
            onChange={(paymentMethodId) =>
              useRideDraft.setState({ paymentMethodId })
            }
          />
        </DialogShell>
      )}
    </>
  );
}
