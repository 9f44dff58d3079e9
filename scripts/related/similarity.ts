/** What a verse has, such as words or subtopics, each with its weight. */
export type Features = Map<string, number>;

/** Gives, for one verse, its dot product with every verse that shares a feature. */
export type Similarity = (place: number) => Map<number, number>;

export function similarity(verses: readonly Features[]): Similarity {
  const holders = new Map<string, { place: number; weight: number }[]>();
  verses.forEach((features, place) => {
    for (const [feature, weight] of features) {
      const list = holders.get(feature) ?? [];
      list.push({ place, weight });
      holders.set(feature, list);
    }
  });
  return (from) => {
    const scores = new Map<number, number>();
    for (const [feature, own] of verses[from] ?? []) {
      for (const { place, weight } of holders.get(feature) ?? []) {
        scores.set(place, (scores.get(place) ?? 0) + own * weight);
      }
    }
    return scores;
  };
}

/** In how many verses each term stands. */
export function countVerses(verses: readonly (readonly string[])[]): (term: string) => number {
  const counts = new Map<string, number>();
  for (const terms of verses)
    for (const term of new Set(terms)) counts.set(term, (counts.get(term) ?? 0) + 1);
  return (term) => counts.get(term) ?? 0;
}

/** Terms this common link nothing, and would make most of the work. */
const COMMON = 1500;
/** Added to each verse's squared length, so that one chance word cannot make two short verses alike. */
const DAMPING = 40;

/** The cosine of two verses' terms, the rarer terms weighing more. */
export function sharedTerms(verses: readonly (readonly string[])[]): Similarity {
  const count = countVerses(verses);
  // The rarest words are capped: two verses that share only one of them share it by chance.
  const rarity = (term: string) => Math.log(verses.length / (count(term) + 25));
  return similarity(
    verses.map((all) => {
      const terms = [...new Set(all)];
      const length = Math.sqrt(terms.reduce((sum, term) => sum + rarity(term) ** 2, DAMPING));
      return new Map(
        terms.filter((term) => count(term) < COMMON).map((term) => [term, rarity(term) / length]),
      );
    }),
  );
}
