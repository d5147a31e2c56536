import { id, languageOf, type Bilingual, type Language } from '@huacal/contract';
import { Router, type Response } from 'express';
import { getClientNetwork } from '../core/clientNetwork';
import type { Context } from '../core/context';
import { perMinute } from '../core/rateLimit';
import { checkCardPage, type CardPage } from '../payments/cards';
import { html, sendPage } from './page';

const APP_LINK = 'huacal://card-saved';

const ON_ITS_WAY = {
  es: ['Vuelve a la app', 'Ahí verás si tu tarjeta quedó guardada.'],
  en: ['Back to the app', 'It will show whether your card was saved.'],
} satisfies Bilingual<[string, string]>;

const WORDS: Record<CardPage['state'], Bilingual<[title: string, detail: string]>> = {
  saved: {
    es: ['Tarjeta guardada', 'Ya puedes pagar con ella desde este teléfono.'],
    en: ['Card saved', 'You can now pay with it from this phone.'],
  },
  declined: {
    es: ['No se guardó tu tarjeta', 'Prueba con otra o paga en efectivo.'],
    en: ['Your card was not saved', 'Try another, or pay in cash.'],
  },
  waiting: ON_ITS_WAY,
  closed: ON_ITS_WAY,
};
const BACK: Bilingual = { es: 'Volver a Huacal', en: 'Return to Huacal' };

export function sendReturnPage(
  res: Response,
  language: Language,
  [title, detail]: [string, string],
) {
  const body = html`<p>${detail}</p>
    <a class="button" href="${APP_LINK}">${BACK[language]}</a>`;
  sendPage(res, language, title, body);
}

/** Where the gateway sends the browser once the customer has typed a card. */
export function cardReturnPage(ctx: Context): Router {
  const limitNetwork = perMinute(ctx.rules.requestsPerNetworkPerMinute);
  return Router().get('/cards/return/:id', async (req, res) => {
    await limitNetwork(getClientNetwork(req));
    const page = await ctx.db.row<CardPage>('select * from card_pages where id = $1', [
      id.safeParse(req.params.id).data,
    ]);
    const language = page?.language ?? languageOf(req.get('Accept-Language'));
    const state = page ? await checkCardPage(ctx, page) : 'closed';
    sendReturnPage(res, language, WORDS[state][language]);
  });
}
