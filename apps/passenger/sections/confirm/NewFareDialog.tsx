// Her fare expired. Nothing is requested until she accepts the new one.
import { pesos, type Quote } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { DialogShell } from '../../components/DialogShell';
import { PricePanel } from '../../components/PricePanel';

interface Props {
  quote: Quote;
  onConfirm: () => void;
  onClose: () => void;
}

export function NewFareDialog({ quote, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <DialogShell
      title={t('ride.expired')}
      text={t('ride.expiredHint')}
      actions={[
        {
          label: t('ride.acceptFare', { fare: pesos(quote.fare) }),
          onPress: onConfirm,
        },
      ]}
      dismiss={{ label: t('common.notNow'), onPress: onClose }}
    >
      <PricePanel
        title={t('ride.newFare')}
        detail={t('ride.taxIncluded')}
        centavos={quote.fare}
      />
    </DialogShell>
  );
}
