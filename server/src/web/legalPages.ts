import { languageOf } from '@huacal/contract';
import { Router } from 'express';
import type { Context } from '../core/context';
import { buildPrivacyNotice } from '../general/privacyNotice';
import { buildTerms } from '../general/terms';
import { html, sendPage } from './page';

const PAGES = [
  {
    path: '/privacy',
    titles: { es: 'Aviso de privacidad', en: 'Privacy notice' },
    buildSections: buildPrivacyNotice,
  },
  {
    path: '/terms',
    titles: { es: 'Términos y condiciones', en: 'Terms and conditions' },
    buildSections: buildTerms,
  },
];

export function createLegalPages(ctx: Context): Router {
  const router = Router();
  for (const { path, titles, buildSections } of PAGES) {
    router.get(path, (req, res) => {
      const language = languageOf(req.headers['accept-language']);
      const sections = buildSections(ctx, language).map(
        ({ title, body }) =>
          html`<h2>${title}</h2>
            ${body.split(/\n+/).map(paragraph => html`<p>${paragraph}</p>`)}`,
      );
      sendPage(res, language, titles[language], html`${sections}`);
    });
  }
  return router;
}
