import type { PassageRef } from '../schemas';
import { formatReference, loadVerses, overlaps, referenceTo } from '../scripture';
import { shorten } from '../text';
import { keywordsOf } from './keywords';
import { lexiconEntry, type LexiconEntry } from './lexicon';
import { relatedTo } from './related';
import { wordsOf } from './words';

interface WordNote extends Pick<
  LexiconEntry,
  'id' | 'language' | 'lemma' | 'translit' | 'definition'
> {
  /** The KJV's word for it, and where that first stands in the passage. */
  word: string;
  reference: string;
}

interface StudyNotes {
  words: WordNote[];
  related: { reference: string; text: string }[];
}

const MAX_DEFINITION_CHARACTERS = 240;
/** More would only spread a dozen notes thinner. */
const MAX_CHAPTERS = 8;

/** Strong's derivations name other entries by number, which tells a model nothing. */
const meaningOf = (definition: string) =>
  shorten(
    definition.replace(/^[^;]*\b[GH]\d+[^;()]*(?:\([^()]*\)[^;()]*)*; /, ''),
    MAX_DEFINITION_CHARACTERS,
  );

async function tellingWords(refs: readonly PassageRef[]): Promise<WordNote[]> {
  const uses = new Map<string, { word: string; reference: string; count: number }>();
  for (const verse of (await Promise.all(refs.map(wordsOf))).flat()) {
    const reference = formatReference(referenceTo(verse));
    for (const { start, end, ids } of verse.words) {
      const word = verse.text.slice(start, end);
      for (const id of keywordsOf(word).length > 0 ? ids : []) {
        const first = uses.get(id) ?? { word, reference, count: 0 };
        uses.set(id, { ...first, count: first.count + 1 });
      }
    }
  }
  const scored: { note: WordNote; score: number }[] = [];
  for (const [id, { word, reference, count }] of uses) {
    const entry = await lexiconEntry(id);
    if (!entry) continue;
    const { language, lemma, translit, definition, verses } = entry;
    // A word tells most when the passage repeats it and the rest of the Bible does not.
    const score = Math.sqrt(count) * Math.log(1 + 1000 / (verses + 100));
    scored.push({
      score,
      note: { word, reference, id, language, lemma, translit, definition: meaningOf(definition) },
    });
  }
  return scored.sort((a, b) => b.score - a.score).map(({ note }) => note);
}

async function relatedPassages(refs: readonly PassageRef[], limit: number) {
  const ranked = (await Promise.all(refs.slice(0, MAX_CHAPTERS).map(relatedTo)))
    .flatMap((list) => list.map(({ reference: ref }, rank) => ({ ref, rank })))
    .sort((a, b) => a.rank - b.rank);
  const chosen: PassageRef[] = [];
  for (const { ref } of ranked) {
    if (![...refs, ...chosen].some((other) => overlaps(other, ref))) chosen.push(ref);
  }
  return Promise.all(
    chosen.slice(0, limit).map(async (ref) => ({
      reference: formatReference(ref),
      text: (await loadVerses(ref)).map(({ text }) => text).join(' '),
    })),
  );
}

/** What the assistant may know of a passage's words and cross-references, most telling first. */
export async function studyNotes(
  refs: readonly PassageRef[],
  limits = { words: 12, related: 6 },
): Promise<StudyNotes> {
  const [words, related] = await Promise.all([
    tellingWords(refs.slice(0, MAX_CHAPTERS)),
    relatedPassages(refs, limits.related),
  ]);
  return { words: words.slice(0, limits.words), related };
}
