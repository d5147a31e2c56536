import type { MapRelation } from '../entities';
import type { WayLink } from './links';
import { turnRuleOf } from './roadRules';
import { backwardLane, forwardLane, type Streets } from './streets';

/** A link's end at a junction: the lane that arrives there and the one that leaves. */
interface Mouth {
  wayId: number;
  arriving: number;
  leaving: number;
}

/** Reads the restrictions that turn at one junction. Those that span a whole way are passed over. */
export function findBannedTurns(
  relations: readonly MapRelation[],
  wayLinks: readonly WayLink[],
  junctionByNode: ReadonlyMap<number, number>,
): Streets['bannedTurns'] {
  const mouthsAt: Mouth[][] = [];
  wayLinks.forEach(({ wayId, link }, index) => {
    const [forward, backward] = [forwardLane(index), backwardLane(index)];
    (mouthsAt[link.from] ??= []).push({ wayId, arriving: backward, leaving: forward });
    (mouthsAt[link.to] ??= []).push({ wayId, arriving: forward, leaving: backward });
  });

  return relations.flatMap(({ tags, members }) => {
    const rule = turnRuleOf(tags);
    const via = members.find(({ role, type }) => role === 'via' && type === 'node');
    const junction = via && junctionByNode.get(via.ref);
    if (!rule || junction === undefined) {
      return [];
    }
    const mouths = mouthsAt[junction] ?? [];
    const playing = (role: string) =>
      mouths.filter(({ wayId }) => members.some(one => one.role === role && one.ref === wayId));
    const isUTurn = tags.restriction?.endsWith('u_turn');

    return playing('from').flatMap(from => {
      // A way that runs through the junction has two mouths: one turns back, one goes straight on.
      const named = playing('to').filter(
        to => to.wayId !== from.wayId || (to === from) === isUTurn,
      );
      const isOnlyWay = rule === 'only' && named.length > 0;
      const banned = isOnlyWay ? mouths.filter(mouth => !named.includes(mouth)) : named;
      return banned.map((to): [number, number] => [from.arriving, to.leaving]);
    });
  });
}
