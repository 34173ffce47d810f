// Reaching the payment processor, on a server that may have none.
import { Refusal } from '../../errors/refusal';
import type { PaymentProcessor } from '../../gateways/processor';
import type { Context } from '../context';

export function processorOf({ processor }: Context): PaymentProcessor {
  if (!processor) throw new Refusal('processor_unavailable');
  return processor;
}

/** For a call that she is waiting on. Never make one inside a transaction. */
export function askProcessor<Answer>(
  ctx: Context,
  ask: (processor: PaymentProcessor) => Promise<Answer>
): Promise<Answer> {
  return ask(processorOf(ctx)).catch((err: unknown) => {
    ctx.log.warn({ err }, 'The payment processor failed');
    throw new Refusal('processor_unavailable');
  });
}
