// What the end of a trip means for its payment.
import { hasEnded, type PaymentState } from '@ohtli/contract';
import type { TripRow } from '../../database/models/trips';
import type { Consequence } from '../trips/consequence';

function finalState(trip: TripRow): PaymentState {
  if (trip.status !== 'completed') {
    return trip.cancelFee > 0 ? trip.paymentStatus : 'released';
  }
  return trip.paymentMethod.kind === 'cash'
    ? 'collected_cash'
    : trip.paymentStatus;
}

export const settlePayment: Consequence = async (_ctx, trip, _move, tx) => {
  if (!hasEnded(trip.status)) return;
  await trip.update({ paymentStatus: finalState(trip) }, { transaction: tx });
};
