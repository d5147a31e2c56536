import { getPosterPath, getStorePath, languageOf, type Language } from '@huacal/contract';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { readMenuPage } from '../../catalog/menuPage';
import { getClientNetwork } from '../../core/clientNetwork';
import type { Context } from '../../core/context';
import { perMinute } from '../../core/rateLimit';
import { listedStores } from '../../stores/listed';
import { storesNow } from '../../stores/read';
import { findListedStore } from '../../stores/slugs';
import { sendDocument, type HtmlDocument } from '../page';
import { renderListPage, renderNotFoundPage } from './listPage';
import { renderPosterPage } from './posterPage';
import { renderStorePage } from './storePage';

const STORES_PER_PAGE = 100;

const pageNumberSchema = z.coerce.number().pipe(z.int32().positive()).catch(1);

interface PageRequest {
  slug: string;
  pageNumber: number;
  language: Language;
}

/** Resolves to undefined when there is no such page. */
type PageLoader = (ctx: Context, request: PageRequest) => Promise<HtmlDocument | undefined>;

const loadListPage: PageLoader = async (ctx, { pageNumber, language }) => {
  const { stores: rows } = await listedStores(ctx.db, ctx.clock.now());
  const pageCount = Math.max(1, Math.ceil(rows.length / STORES_PER_PAGE));
  const stores = rows
    .map(storesNow(ctx))
    .sort(
      (left, right) =>
        Number(right.openNow) - Number(left.openNow) || (left.slug < right.slug ? -1 : 1),
    )
    .slice((pageNumber - 1) * STORES_PER_PAGE, pageNumber * STORES_PER_PAGE);
  return pageNumber <= pageCount
    ? renderListPage(ctx, language, stores, { pageNumber, pageCount })
    : undefined;
};

const loadStorePage: PageLoader = async (ctx, { slug, pageNumber, language }) => {
  const store = await findListedStore(ctx, slug);
  const products = store ? await readMenuPage(ctx.db, store.id, pageNumber) : [];
  const pageCount = products[0]?.pageCount;
  return store && pageCount
    ? renderStorePage(ctx, language, store, products, { pageNumber, pageCount })
    : undefined;
};

const loadPosterPage: PageLoader = async (ctx, { slug, language }) => {
  const store = await findListedStore(ctx, slug);
  return store && renderPosterPage(ctx, language, store);
};

/** The list of stores, and each listed store's menu and poster. They need no sign-in or script. */
export function storefrontPages(ctx: Context): Router {
  const limitNetwork = perMinute(ctx.rules.requestsPerNetworkPerMinute);
  const servePage =
    (loadPage: PageLoader): RequestHandler<{ slug?: string }> =>
    async (req, res) => {
      await limitNetwork(getClientNetwork(req));
      const language = languageOf(req.get('Accept-Language'));
      const pageNumber = pageNumberSchema.parse(req.query.pagina);
      const page = await loadPage(ctx, { slug: req.params.slug ?? '', pageNumber, language });
      sendDocument(res.status(page ? 200 : 404), page ?? renderNotFoundPage(ctx, language));
    };
  return Router()
    .get('/', servePage(loadListPage))
    .get(getStorePath(':slug'), servePage(loadStorePage))
    .get(getPosterPath(':slug'), servePage(loadPosterPage));
}
