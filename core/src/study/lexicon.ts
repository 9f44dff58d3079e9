interface Headword {
  /** The Strong's number, such as "G26". */
  id: string;
  lemma: string;
  translit: string;
  /** How many verses have the word. */
  verses: number;
}

export interface LexiconEntry extends Headword {
  language: 'Hebrew' | 'Aramaic' | 'Greek';
  pronunciation: string;
  /** The derivation, then the meaning. It may name other entries by number. */
  definition: string;
  /** Strong's list of the KJV's renderings. A few entries have none. */
  renderings: string;
  /** The commonest of them as they stand in the text, with how often. */
  commonest: { word: string; count: number }[];
}

type LexiconFile = () => Promise<{ default: string[] }>;

/** Headwords stand apart so that a verse can show them without loading any definition. */
const FILES: Record<string, { headwords: LexiconFile; meanings: LexiconFile }> = {
  H: {
    headwords: () => import('../../data/study/lexicon/hebrew-headwords.json'),
    meanings: () => import('../../data/study/lexicon/hebrew-meanings.json'),
  },
  G: {
    headwords: () => import('../../data/study/lexicon/greek-headwords.json'),
    meanings: () => import('../../data/study/lexicon/greek-meanings.json'),
  },
};

const LINES_A_PAGE = 20;

/** A file is a list of pages, with a line for each number and "|" between a line's fields. */
async function readFields(kind: 'headwords' | 'meanings', id: string): Promise<string[]> {
  const file = await FILES[id.charAt(0)]?.[kind]();
  const number = Number(id.slice(1));
  const page = file?.default[Math.floor(number / LINES_A_PAGE)];
  return page?.split('\n')[number % LINES_A_PAGE]?.split('|') ?? [];
}

export async function headwordOf(id: string): Promise<Headword | null> {
  const [lemma, translit = '', verses] = await readFields('headwords', id);
  return lemma ? { id, lemma, translit, verses: Number(verses) } : null;
}

export async function lexiconEntry(id: string): Promise<LexiconEntry | null> {
  const [headword, [pronunciation = '', definition = '', renderings = '', counts = '']] =
    await Promise.all([headwordOf(id), readFields('meanings', id)]);
  // Strong calls Aramaic "Chaldee".
  const semitic = definition.startsWith('(Chaldee)') ? 'Aramaic' : 'Hebrew';
  const language = id.startsWith('G') ? 'Greek' : semitic;
  const commonest = Array.from(counts.matchAll(/([^,]+):(\d+)/g), ([, word = '', count]) => ({
    word,
    count: Number(count),
  }));
  return headword && { ...headword, language, pronunciation, definition, renderings, commonest };
}
