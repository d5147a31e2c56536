import { restaurants } from './restaurants';
import { shops } from './shops';

export type { DemoStore } from './shorthand';

/** All invented. The first belongs to the demo's owner. */
export const demoStores = [...restaurants, ...shops];
