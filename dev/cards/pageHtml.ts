import { formatPesos, type Language } from '@huacal/contract';
import type { PaymentRecord } from './records';
import { testCards } from './testCards';

const COPY = {
  es: {
    title: 'Pasarela de prueba',
    warning: 'Aquí no se mueve dinero. No escribas una tarjeta real.',
    number: 'Número de tarjeta',
    save: 'Guardar tarjeta',
    pay: 'Pagar',
    choose: 'O elige una de prueba',
    unknown: 'Usa una de las tarjetas de prueba.',
    bank: 'Banco de prueba',
    approve: 'Aprobar',
    reject: 'Rechazar',
    finished: 'Este enlace ya se usó o venció.',
  },
  en: {
    title: 'Test gateway',
    warning: 'No money moves here. Do not type a real card.',
    number: 'Card number',
    save: 'Save card',
    pay: 'Pay',
    choose: 'Or choose a test card',
    unknown: 'Use one of the test cards.',
    bank: 'Test bank',
    approve: 'Approve',
    reject: 'Reject',
    finished: 'This link has been used or has expired.',
  },
};

const renderPage = (language: Language, title: string, body: string) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { font: 16px/1.4 system-ui, sans-serif; max-width: 26rem; margin: auto; padding: 1.5rem; color: #1a1a1a }
  form { display: grid; gap: .5rem }
  input, button { font: inherit; padding: .75rem; border: 1px solid #8a8a8a; border-radius: .5rem; background: #fff }
  button { cursor: pointer; text-align: left }
  .primary { background: #1d4ed8; border: 0; color: #fff; font-weight: 700; text-align: center }
  small { display: block; color: #6b6b6b; font-family: monospace }
  h2 { font-size: 1rem; margin-top: 2rem }
  [role=alert] { color: #b91c1c }
</style>
<h1>${title}</h1>
<p>${COPY[language].warning}</p>
${body}`;

export function renderCardForm(
  { language, amount }: PaymentRecord,
  { isCardUnknown }: { isCardUnknown: boolean },
): string {
  const copy = COPY[language];
  const choices = Object.values(testCards).map(
    ({ number, label }) =>
      `<button name="number" value="${number}">${label[language]}<small>${number.replace(/\d{4}/g, '$& ')}</small></button>`,
  );
  return renderPage(
    language,
    copy.title,
    `<form method="post">
  <label for="number">${copy.number}</label>
  <input id="number" name="number" inputmode="numeric" autocomplete="off" required>
  ${isCardUnknown ? `<span role="alert">${copy.unknown}</span>` : ''}
  <button class="primary">${amount > 0 ? `${copy.pay} ${formatPesos(amount)}` : copy.save}</button>
</form>
<h2>${copy.choose}</h2>
<form method="post">${choices.join('')}</form>`,
  );
}

export function renderChallenge({ language }: PaymentRecord): string {
  const copy = COPY[language];
  return renderPage(
    language,
    copy.bank,
    `<form method="post">
  <button class="primary" name="decision" value="approve">${copy.approve}</button>
  <button name="decision" value="reject">${copy.reject}</button>
</form>`,
  );
}

export const renderStatusPage = ({ language }: PaymentRecord): string =>
  renderPage(language, COPY[language].title, `<p>${COPY[language].finished}</p>`);
