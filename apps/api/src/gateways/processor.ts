// What the server needs of a payment processor. Calls with the same `key` act
// once. A call that throws may or may not have acted, and can be made again.
import type { IncomingHttpHeaders } from 'node:http';
import type { Lang, ProcessedKind } from '@ohtli/contract';

/** Who is paying, and where the processor's pages send her afterwards. */
export interface Payer {
  kind: ProcessedKind;
  /** Without one, she approves the payment herself. */
  token: string | null;
  language: Lang;
  doneUrl: string;
  cancelUrl: string;
}

export type Saving =
  | { status: 'saved'; token: string; label: string; last4: string | null }
  | { status: 'unapproved' }
  | { status: 'not_allowed' };

export type Authorization =
  | { status: 'held' | 'declined' | 'pending' }
  /** With no `url`, she approves on our card page. */
  | { status: 'unapproved'; url?: string };

export interface OrderStep {
  key: string;
  orderId: string;
  /** Centavos. */
  amount: number;
}

/** `refused` is for good. After `pending`, ask again later. */
export type StepOutcome = 'done' | 'refused' | 'pending';

export interface PaymentProcessor {
  /** What the card page loads the secure form with, and from where. */
  cardForm: { clientId: string; sdkUrl: string; origins: string[] };

  /** Null when this merchant may not save methods. */
  beginSaving(
    key: string,
    payer: Payer
  ): Promise<{ setupToken: string; url?: string } | null>;
  finishSaving(key: string, setupToken: string): Promise<Saving>;
  forget(token: string): Promise<void>;

  /** Moves no money, so that the order's id can be stored before any moves. */
  openOrder(key: string, amount: number, payer: Payer): Promise<string>;
  /** Holds the order's amount on the payer's saved method. */
  authorizeSaved(
    key: string,
    orderId: string,
    payer: Payer
  ): Promise<Authorization>;
  /** Holds the order's amount, if she has approved it. */
  authorizeApproved(key: string, orderId: string): Promise<Authorization>;

  renew(step: OrderStep): Promise<StepOutcome>;
  /** Takes `amount`, and frees the rest of the hold. */
  capture(step: OrderStep): Promise<StepOutcome>;
  /** Refused only if the order never held anything. */
  release(step: OrderStep): Promise<StepOutcome>;
  refund(step: OrderStep): Promise<StepOutcome>;

  /** Null unless the processor really sent it. */
  verifyNotice(
    headers: IncomingHttpHeaders,
    body: string
  ): Promise<{ orderId?: string } | null>;
}
