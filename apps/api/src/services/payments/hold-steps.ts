// Capturing, releasing and refunding a hold. The step is written down first,
// with its key. A job then takes it to the processor, and enters the outcome.
import { randomUUID } from 'node:crypto';
import { addSeconds, HOUR_S, type PaymentState } from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import type { HoldRecord, HoldStep } from '../../database/models/money';
import type { TripRecord } from '../../database/models/trips';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import { reviseTrip } from '../trips/locked-trip';
import { closeDue, openDue } from './dues';
import { enter, holdEntry, stateAfterRefund } from './ledger';
import { processorOf } from './processor';
import { sendReceipt } from './receipts';

/** The review outlasts the queue's own retries, and a result left pending. */
export async function queueStep(ctx: Context, hold: HoldRecord, tx: Tx) {
  hold.reviewAt = addSeconds(ctx.clock.now(), HOUR_S);
  await hold.save({ transaction: tx });
  await enqueue(ctx, holdStepJob, { holdId: hold.id }, tx);
}

/** `hold` is locked by `tx`. */
export function beginStep(
  ctx: Context,
  hold: HoldRecord,
  { step, amount = hold.amount }: { step: HoldStep; amount?: number },
  tx: Tx
) {
  hold.set({ state: step, stepAmount: amount, stepKey: randomUUID() });
  return queueStep(ctx, hold, tx);
}

/** Enters an outcome, and gives the trip's payment status if that changes. */
type Ending = (
  ctx: Context,
  hold: HoldRecord,
  trip: TripRecord,
  tx: Tx
) => Promise<PaymentState | void>;

const charged: Ending = async (ctx, hold, trip, tx) => {
  const rest = hold.amount - hold.stepAmount;
  await enter(ctx, holdEntry(hold, 'charged', hold.stepAmount), tx);
  await enter(ctx, holdEntry(hold, 'released', rest), tx);
  const due = await ctx.db.dues.findByPk(trip.id, { transaction: tx });
  if (due) await closeDue(due, tx);
  await sendReceipt(ctx, trip, tx);
  return 'captured';
};

const chargeRefused: Ending = async (ctx, hold, trip, tx) => {
  const { stepAmount: amount, phoneHash } = hold;
  await beginStep(ctx, hold, { step: 'releasing' }, tx);
  const due = await ctx.db.dues.findByPk(trip.id, { transaction: tx });
  if (due) {
    await due.update({ state: 'owed' }, { transaction: tx });
    return;
  }
  await openDue(ctx, trip, { state: 'owed', amount, phoneHash }, tx);
  await sendReceipt(ctx, trip, tx);
  return 'failed';
};

const refunded: Ending = async (ctx, hold, trip, tx) => {
  await enter(ctx, holdEntry(hold, 'refunded', hold.stepAmount), tx);
  return stateAfterRefund(ctx, trip, tx);
};

const refundRefused: Ending = (ctx, hold, _trip, tx) =>
  enter(ctx, holdEntry(hold, 'refund_failed', hold.stepAmount), tx);

async function released(ctx: Context, hold: HoldRecord, tx: Tx) {
  // Of a hold that no trip took, we may only now learn that it was placed.
  await enter(ctx, holdEntry(hold, 'held', hold.amount), tx);
  await enter(ctx, holdEntry(hold, 'released', hold.amount), tx);
}

interface Step {
  call: 'capture' | 'release' | 'refund';
  leadsTo: HoldRecord['state'];
  done?: Ending;
  refused?: Ending;
}

const STEPS: Partial<Record<HoldRecord['state'], Step>> = {
  capturing: {
    call: 'capture',
    leadsTo: 'captured',
    done: charged,
    refused: chargeRefused,
  },
  refunding: {
    call: 'refund',
    leadsTo: 'captured',
    done: refunded,
    refused: refundRefused,
  },
  releasing: { call: 'release', leadsTo: 'released' },
};

export const holdStepJob: Job<{ holdId: string }> = {
  name: 'hold-step',
  lane: 'payments',
  async run(ctx, { holdId }) {
    const hold = await ctx.db.holds.findByPk(holdId, { rejectOnEmpty: true });
    const { tripId, orderId, stepKey: key, stepAmount: amount } = hold;
    const step = STEPS[hold.state];
    if (!step || !key) return;
    const outcome = orderId
      ? await processorOf(ctx)[step.call]({ key, orderId, amount })
      : 'refused';
    if (outcome === 'pending') return;

    await ctx.db.transaction(async (tx) => {
      const trip = tripId && (await ctx.db.trips.findByPk(tripId, locking(tx)));
      await hold.reload(locking(tx));
      // Another server has entered this outcome already.
      if (hold.stepKey !== key) return;
      hold.set({ state: step.leadsTo, stepKey: null, reviewAt: null });
      if (step.call === 'release' && outcome === 'done') {
        await released(ctx, hold, tx);
      }
      if (trip) {
        const paymentStatus =
          (await step[outcome]?.(ctx, hold, trip, tx)) ?? trip.paymentStatus;
        await reviseTrip(ctx, trip, { paymentStatus }, tx);
      }
      await hold.set({ phoneHash: null }).save({ transaction: tx });
    });
  },
};
