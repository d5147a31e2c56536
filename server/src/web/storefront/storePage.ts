import {
  ALL_DAY,
  formatPesosShort,
  formatProductPrice,
  getStoreAppUrl,
  getStorePath,
  thumbnailOf,
  weekdayAt,
  weekdays,
  type HourRange,
  type Language,
  type Store,
  type Weekday,
} from '@huacal/contract';
import type { MenuPageProduct } from '../../catalog/menuPage';
import type { Context } from '../../core/context';
import { html, type HtmlDocument, type Markup } from '../page';
import { COPY, type Copy } from './copy';
import {
  renderInstallLinks,
  renderLayout,
  renderLogo,
  renderPager,
  renderStatus,
  type Paging,
} from './layout';

function renderHours(ctx: Context, { hours }: Store, copy: Copy): Markup {
  const today = weekdayAt(ctx.clock.now(), ctx.town.timeZone);
  const formatRange = ({ open, close }: HourRange) =>
    open === ALL_DAY.open && close === ALL_DAY.close ? copy.allDay : `${open}–${close}`;
  const formatDay = (weekday: Weekday) =>
    hours[weekday]?.map(formatRange).join(',\n') || copy.closed;
  const rows = weekdays.map(
    weekday =>
      html`<tr class="${weekday === today && 'today'}">
        <th scope="row">${copy.weekday[weekday]}</th>
        <td>${formatDay(weekday)}</td>
      </tr>`,
  );
  return html`<details>
    <summary>${copy.today}: ${formatDay(today)}</summary>
    <table>
      ${rows}
    </table>
  </details>`;
}

/** Its markup must stay within `MARKUP_BYTES_PER_PRODUCT` of catalog/menuPage.ts. */
function renderProduct(product: MenuPageProduct, copy: Copy): Markup {
  const { name, description, optionSummary, regularPriceCents, photoUrl, isOrderable } = product;
  const details = [description, optionSummary].flatMap(text => (text ? html`<p>${text}</p>` : []));
  const regularPrice =
    regularPriceCents !== null && html`<s>${formatPesosShort(regularPriceCents)}</s>`;
  const tag = !isOrderable && html`<span class="tag">${copy.soldOut}</span>`;
  const price = html`<span><b>${formatProductPrice(product)}</b> ${regularPrice} ${tag}</span>`;
  return html`<li class="row ${!isOrderable && 'sold-out'}">
    <div>
      <h3>${name}</h3>
      ${details}${price}
    </div>
    ${photoUrl !== null && html`<img src="${thumbnailOf(photoUrl)}" alt="" loading="lazy" />`}
  </li>`;
}

function renderSections(products: MenuPageProduct[], copy: Copy): Markup[] {
  const sectionNames = new Map(
    products.map(({ sectionId, sectionName }) => [sectionId, sectionName]),
  );
  return [...sectionNames].map(([id, name]) => {
    const items = products
      .filter(({ sectionId }) => sectionId === id)
      .map(each => renderProduct(each, copy));
    return html`<section>
      <h2>${name}</h2>
      <ul>
        ${items}
      </ul>
    </section>`;
  });
}

export function renderStorePage(
  ctx: Context,
  language: Language,
  store: Store,
  products: MenuPageProduct[],
  paging: Paging,
): HtmlDocument {
  const copy = COPY[language];
  const { name, slug, addressText, coverUrl, logoUrl } = store;
  const imagePath = coverUrl ?? logoUrl ?? products.find(({ photoUrl }) => photoUrl)?.photoUrl;
  const preview = {
    title: name,
    description: `${copy.category[store.category]} · ${copy.storeSummary(ctx.town.name)}`,
    url: ctx.publicUrl + getStorePath(slug),
    imageUrl: imagePath ? ctx.publicUrl + imagePath : undefined,
  };
  const content = html`${coverUrl !== null && html`<img class="cover" src="${thumbnailOf(coverUrl)}" alt="" />`}
    <div class="row">
      ${renderLogo(store)}
      <div>
        <h1>${name}</h1>
        ${renderStatus(store, copy)} ${addressText !== null && html`<p>${addressText}</p>`}
      </div>
    </div>
    <a class="button" href="${getStoreAppUrl(slug)}">${copy.openApp}</a>
    ${renderInstallLinks(ctx, copy)} ${renderHours(ctx, store, copy)}
    ${renderSections(products, copy)} ${renderPager(paging, copy)}
    <p>${copy.taxIncluded}</p>`;
  return renderLayout(language, preview, content);
}
