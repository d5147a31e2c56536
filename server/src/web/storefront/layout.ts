import { getInitials, thumbnailOf, type Language, type Store } from '@huacal/contract';
import type { Context } from '../../core/context';
import { html, type HtmlDocument, type Markup } from '../page';
import { COPY, type Copy } from './copy';
import { STOREFRONT_STYLE } from './style';

export interface Paging {
  pageNumber: number;
  pageCount: number;
}

interface LinkPreview {
  title: string;
  description: string;
  url: string;
  imageUrl?: string;
}

/** The frame of every storefront page, with the Open Graph tags from which WhatsApp draws a preview. */
export const renderLayout = (
  language: Language,
  { title, description, url, imageUrl }: LinkPreview,
  content: Markup,
): HtmlDocument => ({
  language,
  title,
  style: STOREFRONT_STYLE,
  head: html`<meta name="description" content="${description}" />
    <meta property="og:site_name" content="Huacal" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}`,
  body: html`<header><a href="/">Huacal</a></header>
    <main>${content}</main>
    <footer>
      <p><a href="/privacy">${COPY[language].privacy}</a></p>
    </footer>`,
});

export const renderLogo = ({ logoUrl, name, category }: Store): Markup =>
  logoUrl
    ? html`<img src="${thumbnailOf(logoUrl)}" alt="" loading="lazy" />`
    : html`<span class="initials ${category}" aria-hidden="true">${getInitials(name)}</span>`;

export const renderStatus = ({ openNow, category }: Store, copy: Copy): Markup =>
  html`<p>
    <span class="tag ${openNow && 'open'}">${openNow ? copy.open : copy.closed}</span>
    ${copy.category[category]}
  </p>`;

export function renderInstallLinks(
  { appUrls: { android, ios } = {}, operator }: Context,
  copy: Copy,
): Markup {
  if (!android && !ios) {
    return html`<p>${copy.requestApp(operator.contact)}</p>`;
  }
  return html`<nav aria-label="${copy.install}">
    ${copy.install} ${android && html`<a href="${android}">Android</a>`}
    ${ios && html`<a href="${ios}">iPhone</a>`}
  </nav>`;
}

export function renderPager({ pageNumber, pageCount }: Paging, copy: Copy): Markup | false {
  const label = copy.page(pageNumber, pageCount);
  const renderLink = (rel: string, target: number, text: string) =>
    target >= 1 &&
    target <= pageCount &&
    html`<a rel="${rel}" href="?pagina=${String(target)}">${text}</a>`;
  return (
    pageCount > 1 &&
    html`<nav aria-label="${label}">
      ${renderLink('prev', pageNumber - 1, copy.previous)} ${label}
      ${renderLink('next', pageNumber + 1, copy.next)}
    </nav>`
  );
}
