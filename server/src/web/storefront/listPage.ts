import { getStorePath, type Language, type Store } from '@huacal/contract';
import type { Context } from '../../core/context';
import { html, type HtmlDocument } from '../page';
import { COPY } from './copy';
import {
  renderInstallLinks,
  renderLayout,
  renderLogo,
  renderPager,
  renderStatus,
  type Paging,
} from './layout';

export function renderListPage(
  ctx: Context,
  language: Language,
  stores: Store[],
  paging: Paging,
): HtmlDocument {
  const copy = COPY[language];
  const title = copy.listTitle(ctx.town.name);
  const items = stores.map(
    store =>
      html`<li>
        <a class="row" href="${getStorePath(store.slug)}">
          ${renderLogo(store)}
          <div>
            <h2>${store.name}</h2>
            ${renderStatus(store, copy)}
          </div>
        </a>
      </li>`,
  );
  const content = html`<h1>${title}</h1>
    <p>${stores.length > 0 ? copy.listSummary : copy.noStores}</p>
    <ul>
      ${items}
    </ul>
    ${renderPager(paging, copy)} ${renderInstallLinks(ctx, copy)}`;
  return renderLayout(
    language,
    { title, description: copy.listSummary, url: ctx.publicUrl },
    content,
  );
}

export function renderNotFoundPage(ctx: Context, language: Language): HtmlDocument {
  const { notFound: title, notFoundHint: description, allStores } = COPY[language];
  const content = html`<h1>${title}</h1>
    <p>${description}</p>
    <a class="button" href="/">${allStores}</a>`;
  return renderLayout(language, { title, description, url: ctx.publicUrl }, content);
}
