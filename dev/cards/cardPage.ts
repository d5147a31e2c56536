import { randomBytes } from 'node:crypto';
import type { Language } from '@huacal/contract';
import express, { Router } from 'express';
import { z } from 'zod';
import type { Records } from './records';
import { testCardNumbered, testCards } from './testCards';

const WORDS = {
  es: {
    title: 'Pasarela de prueba',
    warning: 'Aquí no se mueve dinero. No escribas una tarjeta real.',
    number: 'Número de tarjeta',
    save: 'Guardar tarjeta',
    choose: 'O elige una de prueba',
    unknown: 'Usa una de las tarjetas de prueba.',
  },
  en: {
    title: 'Test gateway',
    warning: 'No money moves here. Do not type a real card.',
    number: 'Card number',
    save: 'Save card',
    choose: 'Or choose a test card',
    unknown: 'Use one of the test cards.',
  },
};

function pageHtml(language: Language, wasUnknown: boolean): string {
  const words = WORDS[language];
  const choices = Object.values(testCards).map(
    ({ number, label }) =>
      `<button name="number" value="${number}">${label[language]}<small>${number.replace(/\d{4}/g, '$& ')}</small></button>`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title}</title>
<style>
  body { font: 16px/1.4 system-ui, sans-serif; max-width: 26rem; margin: auto; padding: 1.5rem; color: #1a1a1a }
  form { display: grid; gap: .5rem }
  input, button { font: inherit; padding: .75rem; border: 1px solid #8a8a8a; border-radius: .5rem; background: #fff }
  button { cursor: pointer; text-align: left }
  .save { background: #1d4ed8; border: 0; color: #fff; font-weight: 700; text-align: center }
  small { display: block; color: #6b6b6b; font-family: monospace }
  h2 { font-size: 1rem; margin-top: 2rem }
  [role=alert] { color: #b91c1c }
</style>
<h1>${words.title}</h1>
<p>${words.warning}</p>
<form method="post">
  <label for="number">${words.number}</label>
  <input id="number" name="number" inputmode="numeric" autocomplete="off" required>
  ${wasUnknown ? `<span role="alert">${words.unknown}</span>` : ''}
  <button class="save">${words.save}</button>
</form>
<h2>${words.choose}</h2>
<form method="post">${choices.join('')}</form>`;
}

/** Stands in for the switch's hosted page, where a customer saves a card. */
export function cardPage(records: Records): Router {
  return Router().all('/payment_link/:id', express.urlencoded(), (request, response) => {
    const payment = records.payments[request.params.id];
    if (!payment?.page || payment.status !== 'requires_payment_method') {
      response.status(410).type('text').send('This link has been used or has expired.');
      return;
    }
    const typed = z.object({ number: z.string() }).safeParse(request.body).data?.number;
    const card = testCardNumbered(typed ?? '');
    if (!card) {
      response.type('html').send(pageHtml(payment.page.language, typed !== undefined));
      return;
    }
    payment.cardNumber = card.number;
    if (card.faults?.save) {
      payment.status = 'failed';
      payment.declineCode = 'do_not_honor';
    } else {
      payment.status = 'succeeded';
      payment.cardId = `pm_${randomBytes(10).toString('hex')}`;
      records.cards[payment.cardId] = { customerId: payment.customerId, number: card.number };
    }
    const back = new URL(payment.page.returnUrl);
    back.searchParams.set('status', payment.status);
    response.redirect(303, back.href);
  });
}
