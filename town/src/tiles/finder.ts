import Flatbush from 'flatbush';

export type Extent = [left: number, top: number, right: number, bottom: number];

/** Finds the things that reach into an extent. */
export type Finder<Thing> = (extent: Extent) => Thing[];

export function finderOf<Thing>(
  things: Thing[],
  extentOf: (thing: Thing) => Extent,
): Finder<Thing> {
  if (things.length === 0) {
    return () => [];
  }
  const index = new Flatbush(things.length);
  things.forEach(thing => index.add(...extentOf(thing)));
  index.finish();
  return extent => index.search(...extent).map(found => things[found]!);
}
