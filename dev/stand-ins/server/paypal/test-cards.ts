// The cards that the imitation knows, and what each one's bank does.

export const CARD_OUTCOMES = [
  'approve',
  'decline',
  // The bank asks her to approve each payment: 3-D Secure.
  'challenge',
  // The hold is placed, and the charge then fails.
  'bounce',
] as const;
export type CardOutcome = (typeof CARD_OUTCOMES)[number];

export const TEST_CARDS: Record<CardOutcome, string> = {
  approve: '4242424242424242',
  decline: '4000000000000002',
  challenge: '4000000000003220',
  bounce: '4000000000000341',
};

/** What a payment is drawn on. With no `last4`, it is a PayPal account. */
export interface Funding {
  outcome: CardOutcome;
  last4?: string;
}

/** Any other number approves. */
export const cardNumbered = (number: string): Funding => ({
  outcome:
    CARD_OUTCOMES.find((each) => TEST_CARDS[each] === number) ?? 'approve',
  last4: number.slice(-4),
});
