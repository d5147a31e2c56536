import type { MapEntities } from '../entities';
import { largestNetwork } from './connected';
import { connectGatedAreas } from './gates';
import { cutIntoLinks } from './links';
import { findNeighbourhoods } from './places';
import type { Streets } from './streets';
import { findBannedTurns } from './turns';

export function surveyStreets(entities: MapEntities): Streets {
  const { wayLinks, junctionCount, junctionByNode, gates } = cutIntoLinks(entities);
  const links = connectGatedAreas(
    wayLinks.map(({ link }) => link),
    junctionCount,
    gates,
  );
  const network = largestNetwork(links, junctionCount);
  const kept = wayLinks
    .map(({ wayId }, index) => ({ wayId, link: links[index]! }))
    .filter(({ link }) => network.has(link.from) && network.has(link.to));
  return {
    junctionCount,
    links: kept.map(({ link }) => link),
    bannedTurns: findBannedTurns(entities.relations, kept, junctionByNode),
    neighbourhoods: findNeighbourhoods(entities),
  };
}
