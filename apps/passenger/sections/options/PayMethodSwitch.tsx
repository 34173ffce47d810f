// How she will pay for this ride, and the way to change it.
import type { ServiceCity } from '@ohtli/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule } from '../../components/Capsule';
import { DialogShell } from '../../components/DialogShell';
import { payRideWith, usePayMethod } from '../../hooks/usePayMethod';
import { methodName } from '../../utils/labels';
import { MethodChoice } from '../payments/MethodChoice';
import { METHOD_ICONS } from '../payments/MethodOption';

export function PayMethodSwitch({ city }: { city?: ServiceCity }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const method = usePayMethod(city);
  const title = t('ride.payMethod');
  const label = method ? methodName(method) : title;

  function choose(id: string) {
    payRideWith(id);
    setOpen(false);
  }

  return (
    <>
      <Capsule
        icon={method ? METHOD_ICONS[method.kind] : 'wallet-outline'}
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
          <MethodChoice
            kinds={city?.paymentKinds}
            chosenId={method?.id}
            onChoose={choose}
          />
        </DialogShell>
      )}
    </>
  );
}
