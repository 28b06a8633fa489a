import { createHash } from 'node:crypto';

export const TEST_CARDS = {
  visa: '4242424242424242',
  mastercard: '5555555555554444',
  declined: '4000000000000002',
  declinedOnceSaved: '4000000000000341',
  unresponsive: '4000000000000119',
} as const;

export const TEST_CARD_DESCRIPTIONS: Record<string, string> = {
  [TEST_CARDS.visa]: 'Visa that succeeds',
  [TEST_CARDS.mastercard]: 'Mastercard that succeeds',
  [TEST_CARDS.declined]: 'Is declined',
  [TEST_CARDS.declinedOnceSaved]: 'Succeeds, then is declined once saved',
  [TEST_CARDS.unresponsive]: 'Is charged, but never answers',
};

export function describeCard(cardNumber: string): { last4: string; card_network: string } {
  return {
    last4: cardNumber.slice(-4),
    card_network: cardNumber.startsWith('4') ? 'Visa' : 'Mastercard',
  };
}

/** A token is derived, not stored, so a saved card still works after the stand-in restarts. */
export function deriveCardToken(customerId: string, cardNumber: string): string {
  const digest = createHash('sha256').update(`${customerId}:${cardNumber}`).digest('hex');
  return `pm_${digest.slice(0, 20)}`;
}

export function findCardNumber(customerId: string, token: string): string | undefined {
  return Object.values(TEST_CARDS).find((number) => deriveCardToken(customerId, number) === token);
}
