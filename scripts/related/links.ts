import { keywordsOf } from '../../core/src/study/keywords';
import { MAX_RELATED } from '../../core/src/study/related';
import { loadRenown } from '../../core/src/study/renown';
import { chapterAt, sizeOf, type Span } from '../../core/src/study/spans';
import { loadThemes, spansOfTheme } from '../../core/src/study/themes';
import { loadNaves } from '../../core/src/study/topics';
import type { TaggedVerse } from '../../core/src/study/words';
import { quotations, sharedPhrases, sharedSubtopics, sharedThemes } from './signals';
import { sharedTerms } from './similarity';

/** No single signal of ordinary strength reaches this: a link needs two that agree, or a quotation. */
const WEAKEST = 0.5;
/** Past the first few, a link has to be stronger to earn its place. */
const FEW = 4;
const WEAKEST_OF_MANY = 0.57;
/** Beside a strong link, a far weaker one is noise. */
const WEAKEST_SHARE = 0.3;
const TELLING = 0.115;
const MAX_VERSES = 3;

/** Rises from 0 towards 1, and is a half at `half`. */
const level = (value: number, half: number) => value / (value + half);

/** So many of Nave's lists are about Christ that his name would join verses on any subject. */
const linkingWords = (text: string) =>
  keywordsOf(text).filter((word) => word !== 'jesus' && word !== 'christ');

const numbersOfKeywords = ({ text, words }: TaggedVerse) =>
  words.flatMap(({ start, end, ids }) =>
    linkingWords(text.slice(start, end)).length > 0 ? ids : [],
  );

const touches = (a: Span, b: Span) =>
  a.first <= b.last + 1 && b.first <= a.last + 1 && chapterAt(a.first) === chapterAt(b.first);

/** Neighbouring verses become one passage. */
function gather(places: readonly number[]): Span[] {
  const spans: Span[] = [];
  for (const place of places) {
    const verse = { first: place, last: place };
    const beside = spans.find((span) => touches(span, verse));
    if (!beside) {
      if (spans.length === MAX_RELATED) break;
      spans.push(verse);
    } else if (sizeOf(beside) < MAX_VERSES) {
      beside.first = Math.min(beside.first, place);
      beside.last = Math.max(beside.last, place);
    }
  }
  // Two that have grown until they touch would read as one passage cut in half.
  return spans.filter(
    (span, rank) => !spans.slice(0, rank).some((better) => touches(better, span)),
  );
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
    themes: sharedThemes((await loadThemes()).map(spansOfTheme)),
    quoted: quotations(topics, matthew),
    phrases: sharedPhrases(texts),
    english: sharedTerms(texts.map(linkingWords)),
    strongs: sharedTerms(verses.map(numbersOfKeywords)),
  };

  return (from) => {
    const subtopics = signals.subtopics(from);
    const themes = signals.themes(from);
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
      // A theme's texts are whole paragraphs, so it counts only between verses with a telling word in common.
      const theme = themes.has(to) && translated >= TELLING ? 0.35 : 0;
      return (
        (0.7 * wording + 0.6 * topic + 1.2 * agreement + theme) * (0.75 + 0.5 * (renown[to] ?? 0))
      );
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
