import { keywordsOf } from '../../core/src/study/keywords';
import { MAX_RELATED } from '../../core/src/study/related';
import { loadRenown } from '../../core/src/study/renown';
import { chapterAt, sizeOf, type Span } from '../../core/src/study/spans';
import { loadNaves } from '../../core/src/study/topics';
import type { TaggedVerse } from '../../core/src/study/words';
import { quotations, sharedPhrases, sharedSubtopics } from './signals';
import { sharedTerms } from './similarity';

/** No single signal of ordinary strength reaches this: a link needs two that agree, or a quotation. */
const WEAKEST = 0.48;
/** Past the first few, a link has to be stronger to earn its place. */
const FEW = 4;
const WEAKEST_OF_MANY = 0.57;
/** Beside a strong link, a far weaker one is noise. */
const WEAKEST_SHARE = 0.3;
const MAX_VERSES = 3;

/** Rises from 0 towards 1, and is a half at `half`. */
const level = (value: number, half: number) => value / (value + half);

const numbersOfKeywords = ({ text, words }: TaggedVerse) =>
  words.flatMap(({ start, end, ids }) =>
    keywordsOf(text.slice(start, end)).length > 0 ? ids : [],
  );

/** Neighbouring verses become one passage. */
function gather(places: readonly number[]): Span[] {
  const spans: Span[] = [];
  for (const place of places) {
    const beside = spans.find(
      ({ first, last }) =>
        place >= first - 1 && place <= last + 1 && chapterAt(first) === chapterAt(place),
    );
    if (!beside) {
      if (spans.length === MAX_RELATED) break;
      spans.push({ first: place, last: place });
    } else if (sizeOf(beside) < MAX_VERSES) {
      beside.first = Math.min(beside.first, place);
      beside.last = Math.max(beside.last, place);
    }
  }
  return spans;
}

/** From every verse of the Bible in order, makes the function that finds one verse's related passages. */
export async function createLinker(
  verses: readonly TaggedVerse[],
): Promise<(place: number) => Span[]> {
  const [topics, renownOf] = await Promise.all([loadNaves(), loadRenown()]);
  const renown = verses.map((_, place) => renownOf({ first: place, last: place }));
  const matthew = verses.findIndex(({ book }) => book === 'Matthew');
  const texts = verses.map(({ text }) => text);
  const signals = {
    subtopics: sharedSubtopics(topics),
    quoted: quotations(topics, matthew),
    phrases: sharedPhrases(texts),
    english: sharedTerms(texts.map(keywordsOf)),
    strongs: sharedTerms(verses.map(numbersOfKeywords)),
  };

  return (from) => {
    const subtopics = signals.subtopics(from);
    const quoted = signals.quoted(from);
    const phrases = signals.phrases(from);
    const english = signals.english(from);
    const strongs = signals.strongs(from);

    const scoreOf = (to: number) => {
      const translated = english.get(to) ?? 0;
      // Hebrew and Greek share no numbers, so across the testaments the English stands for both.
      const original = from < matthew === to < matthew ? (strongs.get(to) ?? 0) : translated;
      const words = (translated + original) / 2;
      const phrase = level(phrases.get(to) ?? 0, 30);
      const topic = level(subtopics.get(to) ?? 0, 0.6);
      const wording = words + 0.7 * phrase;
      const agreement = Math.sqrt(topic * wording) + 2 * Math.sqrt(quoted.get(to) ?? 0) * wording;
      return (0.7 * wording + 0.6 * topic + 1.2 * agreement) * (0.75 + 0.5 * (renown[to] ?? 0));
    };

    const links = [
      ...new Set([...english.keys(), ...strongs.keys(), ...phrases.keys(), ...subtopics.keys()]),
    ]
      .map((place) => ({ place, score: scoreOf(place) }))
      .filter(({ place, score }) => score >= WEAKEST && chapterAt(place) !== chapterAt(from))
      .sort((a, b) => b.score - a.score || a.place - b.place);
    const floor = WEAKEST_SHARE * (links[0]?.score ?? 0);
    const kept = links.filter(
      ({ score }, rank) => score >= floor && (rank < FEW || score >= WEAKEST_OF_MANY),
    );
    return gather(kept.map(({ place }) => place));
  };
}
