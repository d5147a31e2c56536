type SameKeys<Words> = {
  [Key in keyof Words]: Words[Key] extends string ? string : SameKeys<Words[Key]>;
};

/** Pairs Spanish with English, so that a key missing from either fails the type check. */
export function bilingual<const Words>(es: Words, en: SameKeys<NoInfer<Words>>) {
  return { es, en };
}
