import type { Language, SavedCard, Wallet } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import type { Caller, Job } from '../core/module';
import { minutesAfter } from '../core/time';
import type { CardGateway, GatewayCard } from '../gateways/cards';
import { lockUser } from '../users/lockUser';
import { forgetAtGateway } from './cardRemovals';
import { newReference } from './reference';

const PAGE_MINUTES = 15;
// More would let someone try out stolen cards at our processor's expense.
const PAGES_PER_HOUR = 10;

/** One visit to the gateway's page. */
export interface CardPage {
  id: string;
  providerRef: string;
  userId: string;
  deviceHash: string;
  language: Language;
  state: 'waiting' | 'saved' | 'declined' | 'closed';
}

export function cardGatewayOf(ctx: Context): CardGateway {
  if (!ctx.gateways.cards) {
    throw new DomainError('cash_only_town');
  }
  return ctx.gateways.cards;
}

export function logProcessorError(ctx: Context, reference: string, response: unknown): void {
  ctx.log.error(
    { reference, response },
    "the card gateway could not process a payment: check its processor's account",
  );
}

export async function openCardPage(ctx: Context, caller: Caller, language: Language) {
  const gateway = cardGatewayOf(ctx);
  const reference = newReference('pay');
  const now = ctx.clock.now();
  const page = await ctx.db.transaction(async tx => {
    await lockUser(tx, caller.userId);
    return tx.row<{ id: string }>(
      `insert into card_pages (user_id, device_hash, provider_ref, language, created_at)
       select $1, $2, $3, $4, $5
       where $6 > (select count(*) from card_pages where user_id = $1 and created_at > $7)
       returning id`,
      [
        caller.userId,
        caller.deviceHash,
        reference,
        language,
        now,
        PAGES_PER_HOUR,
        minutesAfter(now, -60),
      ],
    );
  });
  if (!page) {
    throw new DomainError('card_tried_too_often');
  }
  try {
    return await gateway.openCardPage({
      reference,
      customerId: caller.userId,
      returnUrl: `${ctx.publicUrl}/cards/return/${page.id}`,
      language,
      validSeconds: PAGE_MINUTES * 60,
    });
  } catch (err) {
    ctx.log.error({ err }, 'the card gateway did not open its page');
    await ctx.db.run('delete from card_pages where id = $1', [page.id]);
    throw new DomainError('card_page_unavailable');
  }
}

/** A person has one card, so saving another, on any phone, replaces it. */
async function keepCard(ctx: Context, tx: Transaction, page: CardPage, card: GatewayCard) {
  await dropCard(ctx, tx, page.userId);
  await tx.run(
    // The gateway gives a card that is saved twice the same token.
    `with kept as (delete from card_removals where kind = 'card' and token = $3)
     insert into cards (user_id, device_hash, token, brand, last_four) values ($1, $2, $3, $4, $5)`,
    [page.userId, page.deviceHash, card.token, card.brand, card.lastFour],
  );
}

async function dropCard(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  const card = await tx.row<{ token: string }>(
    'delete from cards where user_id = $1 returning token',
    [userId],
  );
  if (card) {
    await forgetAtGateway(ctx, tx, 'card', card.token);
  }
}

/** Until the gateway deletes the card with `token`, saving it again would keep its dead mandate. */
export const removeUnusableCard = (ctx: Context, userId: string, token: string) =>
  ctx.db.transaction(async tx => {
    if (await tx.run('delete from cards where user_id = $1 and token = $2', [userId, token])) {
      await forgetAtGateway(ctx, tx, 'card', token);
    }
  });

/** Asks the gateway how a visit ended. Nothing that the browser brings back is believed. */
export async function checkCardPage(ctx: Context, page: CardPage): Promise<CardPage['state']> {
  if (page.state !== 'waiting') {
    return page.state;
  }
  const saving = await ctx.gateways.cards?.readCardPage(page.providerRef).catch(err => {
    ctx.log.warn({ err }, 'the card gateway did not say whether a card was saved');
  });
  if (!saving || saving.state === 'waiting') {
    return 'waiting';
  }
  if (saving.state === 'errored') {
    logProcessorError(ctx, page.providerRef, saving.raw);
  }
  const state = saving.state === 'saved' ? 'saved' : 'declined';
  await ctx.db.transaction(async tx => {
    await lockUser(tx, page.userId);
    const isFirstToKnow = await tx.run(
      `update card_pages set state = $2 where id = $1 and state = 'waiting'`,
      [page.id, state],
    );
    if (isFirstToKnow && saving.state === 'saved') {
      await keepCard(ctx, tx, page, saving.card);
    }
    tx.afterCommit(() => ctx.events.publish([page.userId], 'card:changed', {}));
  });
  return state;
}

export async function readWallet(ctx: Context, { userId, deviceHash }: Caller): Promise<Wallet> {
  if (!ctx.gateways.cards) {
    return { card: null, saving: null };
  }
  const pages = await ctx.db.rows<CardPage & { isRecent: boolean }>(
    `select *, created_at > $3 as is_recent from card_pages
     where user_id = $1 and device_hash = $2 order by created_at desc`,
    [userId, deviceHash, minutesAfter(ctx.clock.now(), -PAGE_MINUTES)],
  );
  const [latest] = await Promise.all(pages.map(page => checkCardPage(ctx, page)));
  const card = await ctx.db.row<SavedCard>(
    'select brand, last_four from cards where user_id = $1 and device_hash = $2',
    [userId, deviceHash],
  );
  const isUnsaved = pages[0]?.isRecent && (latest === 'waiting' || latest === 'declined');
  return { card: card ?? null, saving: isUnsaved ? latest : null };
}

export async function removeCard(ctx: Context, tx: Transaction, userId: string) {
  await lockUser(tx, userId);
  await dropCard(ctx, tx, userId);
  await tx.run(`update card_pages set state = 'closed' where user_id = $1 and state = 'declined'`, [
    userId,
  ]);
  tx.afterCommit(() => ctx.events.publish([userId], 'card:changed', {}));
}

/** Takes a last look at old visits, in case a card was saved and nobody came back to say so. */
export const oldCardPagesJob: Job = {
  name: 'old card pages',
  everySeconds: 60,
  async run(ctx) {
    const pages = await ctx.db.rows<CardPage>(
      'select * from card_pages where created_at <= $1 order by created_at limit 200',
      [minutesAfter(ctx.clock.now(), -60)],
    );
    await Promise.all(pages.map(page => checkCardPage(ctx, page)));
    await ctx.db.run('delete from card_pages where id = any ($1)', [pages.map(page => page.id)]);
  },
};
