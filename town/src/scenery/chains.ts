/** Joins lists of node ids that share an end, as the pieces of one street or one outline do. */
export function joinEndToEnd(pieces: readonly number[][]): number[][] {
  const unused = new Set(pieces.filter(piece => piece.length > 1));
  const endingAt = new Map<number, number[][]>();
  for (const piece of unused) {
    for (const end of [piece[0]!, piece.at(-1)!]) {
      endingAt.set(end, [...(endingAt.get(end) ?? []), piece]);
    }
  }

  function extend(chain: number[]): number[] {
    for (;;) {
      const end = chain.at(-1)!;
      const next = endingAt.get(end)?.find(piece => unused.has(piece));
      if (!next || end === chain[0]) {
        return chain;
      }
      unused.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
  }

  const chains = [];
  for (const piece of unused) {
    unused.delete(piece);
    chains.push(extend(extend([...piece]).reverse()));
  }
  return chains;
}
