import type { Reading, Verse } from './readPrompt';
import { phrasesOf, versesOf } from './sampleProse';
import { IMAGES, inTurn } from './stock';

const HEADINGS: Record<string, string[]> = {
  introduction: ['What we carry in'],
  application: ['Where this meets the week', 'One step to take', 'For the tired and the unsure'],
  conclusion: ['Words to take home'],
};

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function sketch(kind: string, heading: string, verse: Verse, index: number) {
  return {
    kind,
    heading,
    claim: `The words “${inTurn(phrasesOf(verse), index)}” show what God does before they ask anything of us.`,
    verses: [verse.reference],
    image: inTurn(IMAGES, index),
    handover: kind === 'conclusion' ? '' : 'If that is so, what does the text say next?',
  };
}

function kindAt(index: number, count: number): string {
  if (index === 0) return 'introduction';
  if (index === count - 1) return 'conclusion';
  if (index === count - 2) return 'application';
  return count > 6
    ? inTurn(
        ['point', 'point', 'illustration', 'point', 'point', 'point', 'application'],
        index - 1,
      )
    : 'point';
}

export function samplePlan(reading: Reading) {
  const offered = versesOf(reading, 'passage', 'suggested');
  const first = inTurn(offered, 0);
  const chapter = first.reference.replace(/\d+$/, '');
  const verses = reading.tag('passage')
    ? offered
    : offered.filter(({ reference }) => reference.startsWith(chapter));
  const count = Math.round(
    (Number(reading.asked(/between (\d+) and/)) + Number(reading.asked(/and (\d+) sections/))) / 2,
  );
  const used: string[] = [];

  const sections = Array.from({ length: count }, (_, index) => {
    const kind = kindAt(index, count);
    const verse = inTurn(verses, Math.floor((index * verses.length) / count));
    const choices =
      kind === 'illustration' ? [inTurn(IMAGES, index)] : (HEADINGS[kind] ?? phrasesOf(verse));
    const heading = choices.find((choice) => !used.includes(choice)) ?? inTurn(IMAGES, index);
    used.push(heading);
    return sketch(kind, capitalised(heading), verse, index);
  });

  const phrase = inTurn(phrasesOf(first), 0);
  return {
    bigIdea: `The words “${phrase}” can bear the weight of an ordinary week.`,
    title: capitalised(phrase),
    texts: [first.reference],
    sections,
  };
}
