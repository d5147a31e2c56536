import { languageOf } from '@huacal/contract';
import { Router } from 'express';
import { html, sendPage } from '../core/page';
import { PreparedReply } from '../core/preparedReply';
import type { Subject } from '../core/subject';
import { describeApi } from './openApi';
import { buildPrivacyNotice } from './privacyNotice';

export const general = {
  handlers: {
    async health({ db }) {
      await db.run('select');
      return { status: 'ready' as const };
    },
    ping: async () => undefined,
    getTown: async ({ town, rules, gateways, operator }) => ({
      name: town.name,
      timeZone: town.timeZone,
      box: town.box,
      center: town.center,
      takesCards: gateways.cards !== null,
      cashLimitCents: rules.cashLimitCents,
      commissionBasisPoints: rules.commissionBasisPoints,
      driverRadiusMeters: rules.driverRadiusMeters,
      extraPrepMinutes: rules.extraPrepMinutes,
      doorWaitMinutes: rules.doorWaitMinutes,
      pauseMinutes: rules.pauseMinutes,
      deletionDays: rules.deletionDays,
      operator: { name: operator.name, contact: operator.contact },
    }),
    getPrivacyNotice: async (ctx, { language }) => ({
      sections: buildPrivacyNotice(ctx, language),
    }),
  },
  pages(ctx) {
    let description: PreparedReply<object> | undefined;
    return Router()
      .get('/openapi.json', (req, res) => {
        description ??= new PreparedReply(describeApi(ctx.publicUrl));
        description.send(req, res);
      })
      .get('/privacy', (req, res) => {
        const language = languageOf(req.headers['accept-language']);
        const sections = buildPrivacyNotice(ctx, language).map(
          ({ title, body }) =>
            html`<h2>${title}</h2>
              <p>${body}</p>`,
        );
        const title = { es: 'Aviso de privacidad', en: 'Privacy notice' }[language];
        sendPage(res, language, title, html`${sections}`);
      });
  },
} satisfies Subject;
