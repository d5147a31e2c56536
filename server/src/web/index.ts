import { Router } from 'express';
import type { Context } from '../core/context';
import type { Module } from '../core/module';
import { PreparedReply } from '../core/preparedReply';
import { appLinkFiles } from './appLinks';
import { cardReturnPage } from './cardReturnPage';
import { deletionPage } from './deletionPage';
import { createLegalPages } from './legalPages';
import { describeApi } from './openApi';
import { storefrontPages } from './storefront';
import { verificationReturnPage } from './verificationReturnPage';

function serveOpenApi(ctx: Context): Router {
  let description: Promise<PreparedReply<object>> | undefined;
  return Router().get('/openapi.json', async (req, res) => {
    description ??= PreparedReply.fromValue(describeApi(ctx.publicUrl));
    (await description).send(req, res);
  });
}

export const web = {
  handlers: {},
  pages: ctx =>
    Router().use(
      serveOpenApi(ctx),
      storefrontPages(ctx),
      appLinkFiles(ctx),
      createLegalPages(ctx),
      deletionPage(ctx),
      cardReturnPage(ctx),
      verificationReturnPage(ctx),
    ),
} satisfies Module;
