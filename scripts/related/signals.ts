import { isKeyword, keywordsOf, stem, wordsIn } from '../../core/src/study/keywords';
import { sizeOf, VERSE_TOTAL, type Span } from '../../core/src/study/spans';
import type { NavesTopic } from '../../core/src/study/topics';
import { countVerses, similarity, type Features, type Similarity } from './similarity';

const LONGEST_RANGE = 22;

/** Verses in the same group are alike by its weight, less when they come as part of a long range. */
function sharedGroups(groups: readonly { spans: readonly Span[]; weight: number }[]): Similarity {
  const verses = Array.from({ length: VERSE_TOTAL }, (): Features => new Map());
  groups.forEach(({ spans, weight }, group) => {
    for (const span of spans.filter((each) => sizeOf(each) <= LONGEST_RANGE)) {
      for (let place = span.first; place <= span.last; place++) {
        verses[place]?.set(String(group), Math.sqrt(weight) / sizeOf(span) ** 0.4);
      }
    }
  });
  return similarity(verses);
}

/** The shorter a list of Nave's, the more it says about two verses on it. */
export const sharedSubtopics = (topics: readonly NavesTopic[]) =>
  sharedGroups(
    topics.flatMap(({ subtopics }) =>
      subtopics.map(({ spans }) => ({ spans, weight: (spans.length + 30) ** -0.35 })),
    ),
  );

export const sharedThemes = (themes: readonly Span[][]) =>
  sharedGroups(themes.map((spans) => ({ spans, weight: 1 })));

/** Nave lists each New Testament quotation, followed by its sources. */
export function quotations(topics: readonly NavesTopic[], firstOfNewTestament: number): Similarity {
  const listed = topics.find(({ name }) => name === 'Quotations and Allusions')?.subtopics[0];
  if (!listed) throw new Error("Nave's list of quotations is missing.");
  const groups: Span[][] = [];
  for (const span of listed.spans) {
    if (span.first >= firstOfNewTestament) groups.push([span]);
    else groups.at(-1)?.push(span);
  }
  return sharedGroups(groups.map((spans) => ({ spans, weight: 1 })));
}

/** A phrase found in more verses than this is a stock phrase, such as "as it is written". */
const STOCK = 14;

const runsOf = (words: readonly string[], size: number) =>
  words.slice(size - 1).map((_, start) => words.slice(start, start + size));

/** Rare runs of three words, and rare pairs of keywords, weighed by how rare their keywords are. */
export function sharedPhrases(texts: readonly string[]): Similarity {
  const countWord = countVerses(texts.map(keywordsOf));
  const rarity = (word: string) => Math.log(texts.length / (countWord(stem(word)) + 25));
  const verses = texts.map(wordsIn).map((words) =>
    [...runsOf(words, 3), ...runsOf(words.filter(isKeyword), 2)].map((run) => {
      const keywords = run.filter(isKeyword);
      const weight = keywords.reduce((sum, word) => sum + rarity(word), 0);
      // One keyword among small words is only that word again.
      return { phrase: run.map(stem).join(' '), weight: keywords.length > 1 ? weight : weight / 3 };
    }),
  );
  const count = countVerses(verses.map((runs) => runs.map(({ phrase }) => phrase)));
  return similarity(
    verses.map(
      (runs) =>
        new Map(
          runs
            .filter(
              ({ phrase, weight }) => weight > 0 && count(phrase) > 1 && count(phrase) <= STOCK,
            )
            .map(({ phrase, weight }) => [phrase, Math.sqrt(weight / count(phrase) ** 0.3)]),
        ),
    ),
  );
}
