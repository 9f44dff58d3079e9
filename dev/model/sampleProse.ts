import { countWords, shorten } from '@tertius/core/text';
import type { Reading, Verse } from './readPrompt';
import { FALLBACK_VERSE, HOPEFUL, inTurn, LABEL, OPENINGS, PARAGRAPHS, PROMPTS } from './stock';

const NOTE_WORDS = 50;
const MAX_NOTE_CHARACTERS = 500;
const ANSWER_DISCLAIMER = 'A real model would answer your question from these words.';

export function versesOf(reading: Reading, ...tags: string[]): Verse[] {
  const verses = reading.verses(...tags);
  return verses.length > 0 ? verses : [FALLBACK_VERSE];
}

/** The clauses of a verse that are short enough to quote in a sentence. */
export function phrasesOf({ text }: Verse): string[] {
  const clauses = text
    .split(/[,;:.?!()]/)
    .map((clause) => clause.trim().replace(/^(and|but|for|that|nor|or) /i, ''));
  const short = clauses.filter((clause) => countWords(clause) >= 3 && countWords(clause) <= 9);
  return short.length > 0 ? short : [text.split(' ').slice(0, 10).join(' ').replace(/\W+$/, '')];
}

function* paragraphsOn(verses: Verse[], from: number): Generator<string, never> {
  const quotations = verses.flatMap((verse) =>
    phrasesOf(verse).map((phrase) => `“${phrase}” (${verse.reference})`),
  );
  for (let index = from; ; index++)
    yield inTurn(PARAGRAPHS, index).replace('PHRASE', inTurn(quotations, index));
}

/** Takes whole sentences from the start, then from more paragraphs, up to the length asked for. */
function toLength(start: string[], verses: Verse[], from: number, words: number): string {
  const more = paragraphsOn(verses, from);
  const paragraphs: string[] = [];
  let left = words;
  for (let index = 0; ; index++) {
    const taken: string[] = [];
    for (const sentence of (start[index] ?? more.next().value).split(/(?<=[.?]) (?=[A-Z])/)) {
      const quoted = verses.find(({ reference }) => sentence === `{{${reference}}}`);
      const length = countWords(quoted ? `${quoted.text} ${quoted.reference}` : sentence);
      if (index > 0 && left < length / 2)
        return [...paragraphs, taken.join(' ')].join('\n\n').trim();
      taken.push(sentence);
      left -= length;
    }
    paragraphs.push(taken.join(' '));
  }
}

const wordsAsked = (reading: Reading) => Number(reading.asked(/Write about (\d+) words/));

/** The first whole sentences of the notes, without the labels and block quotes of a Passage Q&A. */
function excerptNotes(notes: string): string {
  const sentences = notes
    .replace(/^>.*|^[QA]: /gm, '')
    .replaceAll(LABEL, '')
    .replaceAll(ANSWER_DISCLAIMER, '')
    .split(/(?<=[.?!]) +(?=[A-Z])|\n/)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
  const excerpt: string[] = [];
  for (const sentence of sentences) {
    if (countWords(excerpt.join(' ')) >= NOTE_WORDS) break;
    excerpt.push(sentence);
  }
  return shorten(excerpt.join(' '), MAX_NOTE_CHARACTERS);
}

function ownMaterial(reading: Reading): string[] {
  return [excerptNotes(reading.tag('notes')), PROMPTS[reading.occasion] ?? ''];
}

export function sectionBody(reading: Reading, lengthFactor: number): string {
  const kind = reading.asked(/Its kind is (\w+)/);
  const verses = versesOf(reading, 'verses', 'passage');
  const current = reading.tag('current');
  const words = wordsAsked(reading) * lengthFactor;
  const place = Number(reading.asked(/section \w(\d+)/)) * 4;
  if (reading.asked(/it is too (short|long)/)) {
    return toLength(current.split('\n\n'), verses, place + current.split('\n\n').length, words);
  }

  const image = reading.field('yours', 'Image');
  const start = [
    `${LABEL} ${OPENINGS[kind] ?? ''}`,
    /hope/i.test(reading.tag('request')) ? HOPEFUL : '',
    `{{${inTurn(verses, 0).reference}}}`,
    ...(kind === 'introduction' ? ownMaterial(reading) : []),
    image && `Picture ${image}. Keep that in mind as we go on.`,
  ].filter(Boolean);
  // A rewrite starts one paragraph further into the stock, so it always differs from the last.
  const used = PARAGRAPHS.map((paragraph) => current.indexOf(paragraph.slice(0, 24)));
  const first = used.indexOf(Math.min(...used.filter((at) => at !== -1)));
  return toLength(start, verses, current ? first + 1 : place, words);
}

/** Changes little, as a careful reviser would, so that the marked words are worth looking at. */
export function revisedBody(reading: Reading): string {
  const request = reading.tag('request');
  const paragraphs = reading.tag('current').split('\n\n').filter(Boolean);
  const verses = versesOf(reading, 'verses', 'passage');
  const words = wordsAsked(reading);
  if (paragraphs.length === 0) return toLength([LABEL], verses, 0, words);
  if (/short|cut|trim|tight/i.test(request)) return toLength(paragraphs, verses, 0, words * 0.6);
  if (/long|expand/i.test(request)) return toLength(paragraphs, verses, words, words * 1.4);
  return [...paragraphs, `Sample revision. ${HOPEFUL}`].join('\n\n');
}

export function answerAbout(verses: Verse[], question: string): string {
  const start = [`${LABEL} ${ANSWER_DISCLAIMER}`, `{{${inTurn(verses, 0).reference}}}`];
  return [...start, paragraphsOn(verses, question.length).next().value].join('\n\n');
}

/** Outlines a text from the first two sentences of its longer paragraphs. */
export function outlineFrom(body: string) {
  const entries = body
    .replace(LABEL, '')
    .split('\n\n')
    .map((paragraph) =>
      paragraph
        .trim()
        .split(/(?<=[.?!])\s+/)
        .filter((sentence) => !/[“{[]/.test(sentence)),
    )
    .flatMap(([point, note]) =>
      point && note && countWords(point) * countWords(note) > 0 ? [{ point, note }] : [],
    );
  return entries.length > 0
    ? entries.slice(-3)
    : [{ point: 'Sample key point', note: 'Say this section in your own words.' }];
}
