// How this ride will be paid: her pick, her default, or what the city accepts.
import type { PayMethod, ServiceCity } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { profileQuery } from '../api/account';
import { payMethodsQuery } from '../api/payments';
import { useRideDraft } from '../store/ride';

export function usePayMethod(city?: ServiceCity): PayMethod | undefined {
  const pickedId = useRideDraft(({ paymentMethodId }) => paymentMethodId);
  const defaultId = useQuery(profileQuery).data?.defaultPaymentMethodId;
  const { data: methods = [] } = useQuery(payMethodsQuery);
  const accepted = methods.filter(
    ({ kind }) => city?.paymentKinds.includes(kind) ?? true
  );
  return (
    accepted.find(({ id }) => id === pickedId) ??
    accepted.find(({ id }) => id === defaultId) ??
    accepted[0]
  );
}
