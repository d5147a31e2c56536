import type { Module } from '../core/module';
import { buildPrivacyNotice } from './privacyNotice';
import { buildTerms } from './terms';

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
      doorMeters: rules.doorMeters,
      pinCorrectionMeters: rules.pinCorrectionMeters,
      extraPrepMinutes: rules.extraPrepMinutes,
      doorWaitMinutes: rules.doorWaitMinutes,
      noDriverGiveUpMinutes: rules.noDriverGiveUpMinutes,
      returnFeeLimitCents: rules.returnFeeLimitCents,
      pauseMinutes: rules.pauseMinutes,
      deletionDays: rules.deletionDays,
      operator: {
        name: operator.name,
        contact: operator.contact,
        phone: operator.publicPhone ?? null,
        address: operator.address ?? null,
      },
    }),
    getTerms: async (ctx, { language }) => ({ sections: buildTerms(ctx, language) }),
    getPrivacyNotice: async (ctx, { language }) => ({
      sections: buildPrivacyNotice(ctx, language),
    }),
  },
} satisfies Module;
