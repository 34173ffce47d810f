// The values that a change set, each as its own page would show it.
import { pesos, type PaymentKind } from '@ohtli/contract';
import {
  AUDITED_FIELDS,
  type AuditedField,
  type AuditEntry,
} from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { TripLink } from '../../components/trip-parts';
import { dayText, shortId } from '../../utils/formats';

export function AuditedValues({ details, passengerName }: AuditEntry) {
  const { t } = useTranslation();

  function shown(field: AuditedField, value: unknown) {
    switch (field) {
      case 'amount':
      case 'baseFare':
      case 'perKm':
      case 'perMin':
      case 'minFare':
        return pesos(Number(value));
      case 'active':
      case 'boundaryId':
        return t(value ? 'audit.yes' : 'audit.no');
      case 'paymentKinds':
        return (value as PaymentKind[])
          .map((kind) => t(`payments.kinds.${kind}`))
          .join(', ');
      case 'reaches':
        return dayText(String(value));
      case 'tripId':
        return <TripLink id={String(value)} />;
      case 'userId':
        return passengerName || shortId(String(value));
      default:
        return [value].flat().join(', ');
    }
  }

  return (
    <ul className="flex max-w-xl flex-wrap gap-x-4">
      {AUDITED_FIELDS.filter((field) => field in details).map((field) => (
        <li key={field}>
          <span className="text-muted">{t(`audit.fields.${field}`)}:</span>{' '}
          {shown(field, details[field])}
        </li>
      ))}
    </ul>
  );
}
