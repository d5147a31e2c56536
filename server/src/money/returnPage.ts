import { id, languageOf, type Bilingual, type Language } from '@huacal/contract';
import { Router } from 'express';
import type { Context } from '../core/context';
import { perMinute } from '../core/rateLimit';
import { checkCardPage, type CardPage } from './cards';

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

function pageHtml(state: CardPage['state'], language: Language): string {
  const [title, detail] = WORDS[state][language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Huacal</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #1a1a1a;
    font: 14px/20px 'Noto Sans Mono', ui-monospace, monospace;
    background: linear-gradient(135deg, #fff8f0, #fffdd0, #fff5e6) }
  main { width: min(340px, 100vw - 48px) }
  strong { font-size: 20px }
  strong::after { content: ''; display: block; width: 60px; height: 6px; margin-top: 8px;
    border-radius: 3px; background: linear-gradient(90deg, #ff4700, #ff8a65) }
  h1 { margin: 32px 0 12px; font-size: 32px; line-height: 36px; letter-spacing: -.5px }
  p { margin: 0 0 32px; color: #6b6b6b }
  a { display: block; padding: 16px; border-radius: 16px; background: #da3d00; color: #fff;
    font-weight: 700; text-align: center; text-decoration: none }
</style>
<main>
  <strong>Huacal</strong>
  <h1>${title}</h1>
  <p>${detail}</p>
  <a href="${APP_LINK}">${BACK[language]}</a>
</main>`;
}

/** Where the gateway sends the browser once the customer has typed a card. */
export function returnPage(ctx: Context): Router {
  const limitNetwork = perMinute(ctx.rules.requestsPerNetworkPerMinute);
  return Router().get('/cards/return/:id', async (req, res) => {
    await limitNetwork(req.ip ?? '');
    const page = await ctx.db.row<CardPage>('select * from card_pages where id = $1', [
      id.safeParse(req.params.id).data,
    ]);
    const html = page
      ? pageHtml(await checkCardPage(ctx, page), page.language)
      : pageHtml('closed', languageOf(req.get('Accept-Language')));
    res.set('Cache-Control', 'no-store').type('html').send(html);
  });
}
