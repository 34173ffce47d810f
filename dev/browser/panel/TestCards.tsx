// The cards to type into the card form, and what the PayPal imitation holds.
import { pesos } from '@ohtli/contract';
import {
  CARD_OUTCOMES,
  TEST_CARDS,
} from '../../stand-ins/server/paypal/test-cards';
import { useDevResource } from './useDevResource';

const OUTCOME_NAMES = {
  approve: 'approves',
  decline: 'declines',
  challenge: 'asks for approval',
  bounce: 'fails at the end',
};
const SHOWN = 3;

type Hold = { amount: number; captured: number; state: string };

export function TestCards() {
  const holds = useDevResource<Hold[]>('/holds') ?? [];
  return (
    <section>
      <h2>Test cards, and the latest holds</h2>
      <ul>
        {CARD_OUTCOMES.map((outcome) => (
          <li key={outcome}>
            <b>{TEST_CARDS[outcome]}</b> <small>{OUTCOME_NAMES[outcome]}</small>
          </li>
        ))}
        {holds.slice(-SHOWN).map(({ amount, captured, state }, index) => (
          <li key={index}>
            {pesos(captured || amount)} <small>{state}</small>
          </li>
        ))}
      </ul>
    </section>
  );
}
