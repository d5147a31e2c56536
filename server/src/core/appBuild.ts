import type { UpdateRequirement } from '@huacal/contract';
import type { Context } from './context';
import { DomainError } from './errors';

/** False for a client that sends no build number, such as a program that uses the API directly. */
export const isBuildOutdated = (ctx: Context, build: unknown): boolean =>
  (typeof build === 'string' || typeof build === 'number') &&
  Number.parseInt(String(build), 10) < ctx.rules.minimumAppBuild;

export function requireSupportedBuild(ctx: Context, build: unknown): void {
  if (isBuildOutdated(ctx, build)) {
    throw new DomainError('update_required', {
      minimumBuild: ctx.rules.minimumAppBuild,
      androidUrl: ctx.appUrls?.android ?? null,
      iosUrl: ctx.appUrls?.ios ?? null,
      operatorContact: ctx.operator.contact,
    } satisfies UpdateRequirement);
  }
}
