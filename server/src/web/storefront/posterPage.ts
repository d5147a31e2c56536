import { getStorePath, type Language, type Store } from '@huacal/contract';
import createQrCode from 'qrcode-generator';
import type { Context } from '../../core/context';
import { html, type HtmlDocument, type Markup } from '../page';
import { COPY } from './copy';
import { POSTER_STYLE } from './style';

const AUTOMATIC_VERSION = 0;

function renderQrCode(url: string): Markup {
  // Level Q still scans with a quarter of the code stained or torn.
  const code = createQrCode(AUTOMATIC_VERSION, 'Q');
  code.addData(url);
  code.make();
  return { markup: code.createSvgTag({ scalable: true }) };
}

/** The poster is in Spanish, for the town. `language` is that of the hint, which is not printed. */
export function renderPosterPage(ctx: Context, language: Language, store: Store): HtmlDocument {
  const url = ctx.publicUrl + getStorePath(store.slug);
  return {
    language: 'es',
    title: store.name,
    style: POSTER_STYLE,
    head: html`<meta name="robots" content="noindex" />`,
    body: html`<aside lang="${language}">${COPY[language].printHint}</aside>
      <main>
        <h1>${store.name}</h1>
        <p>Escanea, mira nuestro menú y pide a domicilio</p>
        ${renderQrCode(url)}
        <small>${url}</small>
        <b>Huacal</b>
      </main>`,
  };
}
