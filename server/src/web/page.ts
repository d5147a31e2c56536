import type { Language } from '@huacal/contract';
import escapeHtml from 'escape-html';
import type { Response } from 'express';

export interface Markup {
  markup: string;
}

type Hole = string | false | undefined | Markup | Markup[];

/** A template in which every plain string is escaped. */
export const html = (parts: TemplateStringsArray, ...holes: Hole[]): Markup => ({
  markup: String.raw(
    { raw: parts },
    ...holes.map(hole =>
      [hole || '']
        .flat()
        .map(piece => (typeof piece === 'string' ? escapeHtml(piece) : piece.markup))
        .join(''),
    ),
  ),
});

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #1a1a1a;
    font: 14px/20px 'Noto Sans Mono', ui-monospace, monospace;
    background: linear-gradient(135deg, #fff8f0, #fffdd0, #fff5e6) }
  main { width: min(480px, 100vw - 48px); padding: 32px 0; overflow-wrap: anywhere }
  header { font-size: 20px; font-weight: 700 }
  header::after { content: ''; display: block; width: 60px; height: 6px; margin-top: 8px;
    border-radius: 3px; background: linear-gradient(90deg, #ff4700, #ff8a65) }
  h1 { margin: 32px 0 12px; font-size: 32px; line-height: 36px; letter-spacing: -.5px }
  h2 { margin: 0 0 4px; font-size: 16px }
  p { margin: 0 0 24px; color: #6b6b6b }
  a { color: #cc3900 }
  label { display: block; font-weight: 700 }
  input, .button { display: block; box-sizing: border-box; width: 100%; padding: 16px;
    border-radius: 16px; font: inherit }
  input { margin: 8px 0 16px; border: 1px solid #8a8a8a; font-size: 16px }
  .button { margin-bottom: 24px; border: 0; background: #da3d00; color: #fff; font-weight: 700;
    text-align: center; text-decoration: none }
  [role=alert] { padding: 12px; border-radius: 12px; background: #fef2f2; color: #b91c1c }`;

export interface HtmlDocument {
  language: Language;
  title: string;
  style: string;
  head?: Markup;
  body: Markup;
}

export function sendDocument(
  res: Response,
  { language, title, style, head, body }: HtmlDocument,
): void {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Huacal</title>
        ${head} ${{ markup: `<style>${style}</style>` }}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  res.set('Cache-Control', 'no-store').type('html').send(page.markup);
}

export function sendPage(res: Response, language: Language, title: string, content: Markup): void {
  const body = html`<main>
    <header>Huacal</header>
    <h1>${title}</h1>
    ${content}
  </main>`;
  sendDocument(res, { language, title, style: STYLE, body });
}
