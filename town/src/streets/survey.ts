import type { MapEntities } from '../entities';
import { largestNetwork } from './connected';
import { cutIntoLinks } from './links';
import { findNeighbourhoods } from './places';
import type { Streets } from './streets';
import { findBannedTurns } from './turns';

export function surveyStreets(entities: MapEntities): Streets {
  const { wayLinks, junctionCount, junctionByNode } = cutIntoLinks(entities);
  const network = largestNetwork(
    wayLinks.map(({ link }) => link),
    junctionCount,
  );
  const kept = wayLinks.filter(({ link }) => network.has(link.from) && network.has(link.to));
  return {
    junctionCount,
    links: kept.map(({ link }) => link),
    bannedTurns: findBannedTurns(entities.relations, kept, junctionByNode),
    neighbourhoods: findNeighbourhoods(entities),
  };
}
