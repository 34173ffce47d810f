// How a test makes the imitation misbehave.
import { EventEmitter, once } from 'node:events';

export const PAYPAL_FAULTS = [
  // Without acting: a 500, a 429, and a 401 as for an expired token.
  'error',
  'throttle',
  'expire_token',
  // Acts, then cuts the connection.
  'lose_reply',
  // Waits for `clear()`: before acting, or between acting and answering.
  'stall',
  'stall_reply',
  // The two shapes of a decline: a 422, and a 2xx whose status says no.
  'refuse',
  'deny',
  // Undecided, until `decidePending`.
  'pend',
] as const;
export type PayPalFault = (typeof PAYPAL_FAULTS)[number];

export type PayPalCall =
  | 'signIn'
  | 'beginSaving'
  | 'finishSaving'
  | 'forget'
  | 'openOrder'
  | 'readOrder'
  | 'authorize'
  | 'renew'
  | 'capture'
  | 'release'
  | 'refund'
  | 'verify';

export class PayPalFaults {
  /** Asked about each call that has no fault injected. For random runs. */
  choose?: (call: PayPalCall) => PayPalFault | undefined;
  private injected: { call: PayPalCall; fault: PayPalFault; times: number }[] =
    [];
  private readonly gate = new EventEmitter().setMaxListeners(0);

  /** `times` may be Infinity. */
  inject(call: PayPalCall, fault: PayPalFault, times = 1): void {
    this.injected.push({ call, fault, times });
  }

  /** How many calls are stalled now. */
  get stalled(): number {
    return this.gate.listenerCount('open');
  }

  /** Ends all faults, and lets stalled calls go on. */
  clear(): void {
    this.injected = [];
    this.choose = undefined;
    this.gate.emit('open');
  }

  next(call: PayPalCall): PayPalFault | undefined {
    const due = this.injected.find((it) => it.call === call && it.times > 0);
    if (!due) return this.choose?.(call);
    due.times -= 1;
    return due.fault;
  }

  async stall(): Promise<void> {
    await once(this.gate, 'open');
  }
}
