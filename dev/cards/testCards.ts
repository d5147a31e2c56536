import type { Bilingual } from '@huacal/contract';
import type { Fault, Operation } from './faults';

export interface TestCard {
  number: string;
  network: 'Visa' | 'Mastercard';
  label: Bilingual;
  faults?: Partial<Record<Operation | 'save', Fault>>;
}

export const testCards = {
  approves: {
    number: '4242424242424242',
    network: 'Visa',
    label: { es: 'Aprueba todo', en: 'Approves everything' },
  },
  mastercard: {
    number: '5555555555554444',
    network: 'Mastercard',
    label: { es: 'Mastercard que aprueba', en: 'Mastercard that approves' },
  },
  noFunds: {
    number: '4000000000009995',
    network: 'Visa',
    label: { es: 'Sin fondos al pedir', en: 'No funds at checkout' },
    faults: { hold: 'decline' },
  },
  cannotBeSaved: {
    number: '4000000000000002',
    network: 'Visa',
    label: { es: 'Rechazada al guardar', en: 'Declined on saving' },
    faults: { save: 'decline' },
  },
  challenged: {
    number: '4000000000003220',
    network: 'Visa',
    label: { es: 'Pide verificar al pedir', en: 'Asks to verify at checkout' },
    faults: { hold: 'challenge' },
  },
  refusesCapture: {
    number: '4000000000000341',
    network: 'Visa',
    label: { es: 'Falla el cobro al entregar', en: 'Capture fails on delivery' },
    faults: { capture: 'decline' },
  },
  slowBank: {
    number: '4000000000000119',
    network: 'Visa',
    label: { es: 'El banco contesta tarde', en: 'The bank answers late' },
    faults: { hold: 'answer_late' },
  },
  losesAnswer: {
    number: '4000000000000259',
    network: 'Visa',
    label: { es: 'Se pierde la respuesta', en: 'The answer gets lost' },
    faults: { hold: 'lose_answer' },
  },
} satisfies Record<string, TestCard>;

type TestCardName = keyof typeof testCards;

export const testCardNumbered = (typed: string): TestCard | undefined =>
  Object.values(testCards).find(card => card.number === typed.replace(/\D/g, ''));

/** Submits a hosted page's form, and returns the URL to which it redirects. */
async function submitForm(pageUrl: string, fields: Record<string, string>): Promise<string> {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  await response.arrayBuffer();
  const location = response.headers.get('location');
  if (!location) {
    throw new Error(`The hosted page answered ${response.status} with no redirect.`);
  }
  return new URL(location, pageUrl).href;
}

export const submitChallenge = (challengeUrl: string, decision: 'approve' | 'reject') =>
  submitForm(challengeUrl, { decision });

/** Submits `card`, and `decision` if its bank asks for 3-D Secure. Returns the return URL, unvisited. */
export async function submitCardPage(
  pageUrl: string,
  card: TestCardName = 'approves',
  decision: 'approve' | 'reject' = 'approve',
): Promise<string> {
  const nextUrl = await submitForm(pageUrl, { number: testCards[card].number });
  return nextUrl.includes('/payments/redirect/') ? submitChallenge(nextUrl, decision) : nextUrl;
}
