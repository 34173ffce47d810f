// How she will pay: her pick, her default, or else whatever is accepted.
import type { PaymentKind, PayMethod, ServiceCity } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { profileQuery } from '../api/account';
import { payMethodsQuery } from '../api/payments';
import { useRideDraft } from '../store/ride';

export function usePreferredMethod(
  pickedId: string | null,
  kinds?: readonly PaymentKind[]
): PayMethod | undefined {
  const defaultId = useQuery(profileQuery).data?.defaultPaymentMethodId;
  const { data: methods = [] } = useQuery(payMethodsQuery);
  const accepted = methods.filter(({ kind }) => kinds?.includes(kind) ?? true);
  return (
    accepted.find(({ id }) => id === pickedId) ??
    accepted.find(({ id }) => id === defaultId) ??
    accepted[0]
  );
}

/** For the ride that she is putting together. */
export function usePayMethod(city?: ServiceCity): PayMethod | undefined {
  const pickedId = useRideDraft(({ paymentMethodId }) => paymentMethodId);
  return usePreferredMethod(pickedId, city?.paymentKinds);
}

export const payRideWith = (paymentMethodId: string): void =>
  useRideDraft.setState({ paymentMethodId });
