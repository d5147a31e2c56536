import type { Subject } from '../core/subject';
import { privacyNotice } from './privacyNotice';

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
      deliveryRadiusMeters: rules.deliveryRadiusMeters,
      driverRadiusMeters: rules.driverRadiusMeters,
      operator: { name: operator.name, contact: operator.contact },
    }),
    getPrivacyNotice: async (ctx, { language }) => ({ sections: privacyNotice(ctx, language) }),
  },
} satisfies Subject;
