import { id, languageOf, type Bilingual, type CardVerification } from '@huacal/contract';
import { Router } from 'express';
import { syncVerification } from '../checkout/verification';
import { getClientNetwork } from '../core/clientNetwork';
import type { Context } from '../core/context';
import { perMinute } from '../core/rateLimit';
import { findVerification } from '../payments/verifications';
import { sendReturnPage } from './cardReturnPage';

const PLACED: Bilingual<[title: string, detail: string]> = {
  es: ['Pedido enviado', 'Tu banco aprobó el pago. Sigue tu pedido en la app.'],
  en: ['Order placed', 'Your bank approved the payment. Follow your order in the app.'],
};
const UNKNOWN: Bilingual<[title: string, detail: string]> = {
  es: ['Vuelve a la app', 'Ahí verás si se hizo tu pedido.'],
  en: ['Back to the app', 'It will show whether your order was placed.'],
};
const FAILED_TITLE: Bilingual = { es: 'No se hizo el pedido', en: 'The order was not placed' };

function getPageText(result?: CardVerification): Bilingual<[title: string, detail: string]> {
  if (result?.status === 'failed') {
    return { es: [FAILED_TITLE.es, result.message], en: [FAILED_TITLE.en, result.message] };
  }
  return result?.status === 'placed' ? PLACED : UNKNOWN;
}

/** Where the gateway sends the browser after 3-D Secure. It places the order even if the app has died. */
export function verificationReturnPage(ctx: Context): Router {
  const limitNetwork = perMinute(ctx.rules.requestsPerNetworkPerMinute);
  return Router().get('/cards/verified/:id', async (req, res) => {
    await limitNetwork(getClientNetwork(req));
    const paymentId = id.safeParse(req.params.id).data;
    const verification = paymentId ? await findVerification(ctx.db, paymentId) : undefined;
    const language = verification?.language ?? languageOf(req.get('Accept-Language'));
    const result = verification && (await syncVerification(ctx, verification, language));
    sendReturnPage(res, language, getPageText(result)[language]);
  });
}
