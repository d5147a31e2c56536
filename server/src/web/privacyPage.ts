import { languageOf } from '@huacal/contract';
import { Router } from 'express';
import type { Context } from '../core/context';
import { buildPrivacyNotice } from '../general/privacyNotice';
import { html, sendPage } from './page';

export const privacyPage = (ctx: Context): Router =>
  Router().get('/privacy', (req, res) => {
    const language = languageOf(req.headers['accept-language']);
    const sections = buildPrivacyNotice(ctx, language).map(
      ({ title, body }) =>
        html`<h2>${title}</h2>
          <p>${body}</p>`,
    );
    const title = { es: 'Aviso de privacidad', en: 'Privacy notice' }[language];
    sendPage(res, language, title, html`${sections}`);
  });
