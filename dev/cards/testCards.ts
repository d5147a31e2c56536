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

/** Fills in and sends the card page, as a customer would in the browser. */
export async function submitCardPage(pageUrl: string, card: TestCardName = 'approves') {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({ number: testCards[card].number }),
    redirect: 'manual',
  });
  await response.arrayBuffer();
  if (response.status !== 303) {
    throw new Error(`The card page answered ${response.status}.`);
  }
}
