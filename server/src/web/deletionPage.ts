import {
  formatPesos,
  formatPhone,
  languageOf,
  refusalMessage,
  refusals,
  type Language,
} from '@huacal/contract';
import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import { deleteAccount, previewDeletion } from '../accounts/deletion';
import { getClientNetwork } from '../core/clientNetwork';
import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import { perMinute } from '../core/rateLimit';
import { validated } from '../core/readRequest';
import { minutesAfter } from '../core/time';
import { sendCode, spendCode } from '../users/codes';
import { html, sendPage, type Markup } from './page';

const WORDS = {
  es: {
    title: 'Eliminar mis datos',
    intro: 'Te enviaremos un código para comprobar que el número es tuyo.',
    phone: 'Tu celular',
    sendCode: 'Enviar código',
    code: 'Código de 6 dígitos',
    goOn: 'Continuar',
    codeSent: (phone: string) => `Enviamos un código por SMS al ${phone}.`,
    openOrders: (codes: string) => `En curso: ${codes}.`,
    store: (name: string) => `Tu tienda, ${name}, dejará de aparecer, y borraremos sus fotos.`,
    debt: (amount: string) => `Debes ${amount}.`,
    credit: (amount: string) => `Te deben ${amount}.`,
    warning:
      'Borraremos tu cuenta, direcciones, mensajes y tarjeta. Los importes de tus pedidos se conservan sin tus datos. No se puede deshacer.',
    done: 'Listo: eliminamos tus datos.',
    noAccount: 'No hay ninguna cuenta con ese número.',
    restart: 'Empezar de nuevo',
    privacy: 'Aviso de privacidad',
  },
  en: {
    title: 'Delete my data',
    intro: 'We will text you a code to check that the number is yours.',
    phone: 'Your mobile number',
    sendCode: 'Send code',
    code: '6-digit code',
    goOn: 'Continue',
    codeSent: (phone: string) => `We texted a code to ${phone}.`,
    openOrders: (codes: string) => `Active: ${codes}.`,
    store: (name: string) =>
      `Your store, ${name}, will no longer be listed, and we will erase its photos.`,
    debt: (amount: string) => `You owe ${amount}.`,
    credit: (amount: string) => `You are owed ${amount}.`,
    warning:
      'We will erase your account, addresses, messages and card. The amounts of your orders are kept without your details. This cannot be undone.',
    done: 'Done: your data is deleted.',
    noAccount: 'There is no account with that number.',
    restart: 'Start again',
    privacy: 'Privacy notice',
  },
};

const PATH = '/delete-account';
const field = z.string().max(200).optional();
const submission = z.object({ phone: field, code: field, ticket: field });
type Submission = z.infer<typeof submission>;

const form = (fields: Markup, action: string) =>
  html`<form method="post">${fields}<button class="button">${action}</button></form>`;

/** The form whose fields those are. */
function formFor({ phone, code, ticket }: Submission, language: Language): Markup {
  const words = WORDS[language];
  if (ticket !== undefined) {
    return form(
      html`<p>${words.warning}</p>
        <input type="hidden" name="ticket" value="${ticket}" />`,
      words.title,
    );
  }
  if (code !== undefined) {
    return form(
      html`<p>${phone && words.codeSent(formatPhone(phone))}</p>
        <input type="hidden" name="phone" value="${phone}" />
        <label
          >${words.code}<input
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            required
        /></label>`,
      words.goOn,
    );
  }
  return form(
    html`<p>${words.intro}</p>
      <label
        >${words.phone}<input name="phone" type="tel" autocomplete="tel" value="${phone}" required
      /></label>`,
    words.sendCode,
  );
}

/** What the deletion would mean for `userId`, with the button unless an open order blocks it. */
async function renderConfirmation(ctx: Context, userId: string, language: Language) {
  const words = WORDS[language];
  const { activeOrderCodes, hasOpenBalance, debtCents, creditCents, storeName } =
    await previewDeletion(ctx.db, userId);
  if (activeOrderCodes.length > 0) {
    const openOrders = words.openOrders(activeOrderCodes.map(code => `#${code}`).join(', '));
    return html`<p role="alert">${refusalMessage('active_order', language)} ${openOrders}</p>`;
  }
  const warnings = [
    storeName && words.store(storeName),
    debtCents > 0 && words.debt(formatPesos(debtCents)),
    creditCents > 0 && words.credit(formatPesos(creditCents)),
    hasOpenBalance && refusalMessage('open_balance', language, { days: ctx.rules.deletionDays }),
  ].filter(Boolean);
  const expiresAt = minutesAfter(ctx.clock.now(), ctx.rules.codeMinutes).getTime();
  const ticket = ctx.keys.seal('deletion', `${userId}.${expiresAt}`);
  return html`${warnings.length > 0 && html`<p role="alert">${warnings.join(' ')}</p>`}
  ${formFor({ ticket }, language)}`;
}

async function processSubmission(
  ctx: Context,
  { phone = '', code, ticket }: Submission,
  language: Language,
  networkAddress: string,
): Promise<Markup> {
  const words = WORDS[language];
  if (ticket !== undefined) {
    const [userId, expiresAt] = ctx.keys.unseal('deletion', ticket)?.split('.') ?? [];
    if (!userId || Number(expiresAt) < ctx.clock.now().getTime()) {
      throw new DomainError('code_expired');
    }
    // A reload or a second tap submits `ticket` again.
    const isDeleted = await ctx.db.run('select from deletions where user_id = $1', [userId]);
    if (!isDeleted) {
      await ctx.db.transaction(tx => deleteAccount(ctx, tx, userId, { acceptOpenBalance: true }));
    }
    return html`<p role="status">${words.done}</p>`;
  }
  if (code === undefined) {
    const sent = await sendCode(ctx, { phone, networkAddress, language });
    return formFor({ phone: sent.phone, code: '' }, language);
  }

  const user = await ctx.db.row<{ id: string }>('select id from users where phone = $1', [
    await spendCode(ctx, { phone, code }),
  ]);
  if (!user) {
    return html`<p role="status">${words.noAccount}</p>`;
  }
  return renderConfirmation(ctx, user.id, language);
}

function sendStep(res: Response, language: Language, step: Markup): void {
  const { title, restart, privacy } = WORDS[language];
  const restartLink = res.req.method === 'POST' && html`<p><a href="${PATH}">${restart}</a></p>`;
  sendPage(
    res,
    language,
    title,
    html`${step}${restartLink}
      <p><a href="/privacy">${privacy}</a></p>`,
  );
}

/** Deletion without the app, which Google Play requires. It needs no script and no cookie. */
export function deletionPage(ctx: Context): Router {
  const limitNetwork = perMinute(ctx.rules.requestsPerNetworkPerMinute);
  return express
    .Router()
    .get(PATH, (req, res) => {
      const language = languageOf(req.headers['accept-language']);
      sendStep(res, language, formFor({}, language));
    })
    .post(PATH, express.urlencoded({ limit: '2kb' }), async (req, res) => {
      const language = languageOf(req.headers['accept-language']);
      const submitted = validated(submission, req.body ?? {}, language);
      try {
        await limitNetwork(getClientNetwork(req));
        sendStep(
          res,
          language,
          await processSubmission(ctx, submitted, language, getClientNetwork(req)),
        );
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        const reason = refusalMessage(error.code, language, error.details);
        sendStep(
          res.status(refusals[error.code].status),
          language,
          html`<p role="alert">${reason}</p>
            ${formFor(submitted, language)}`,
        );
      }
    });
}
