import type { Mention } from './mentions';
import type { Entry } from './numbers';

/** What follows a number that counts something or tells the time. */
export const COUNTED =
  /^[ -]?(?:(?:second|minute|hour|day|night|week|month|year|time|dollar|pound|cent|mile|point|kid|student)s?|people|men|women|children|feet|percent|per cent|more|other|hundred|thousand|million|[ap]\.?m|o['’]clock)\b/i;

const EVERYDAY_WORD =
  /^(?:is|am|he|so|ho|la|re|de|na|ma|mi|pm|pa|es|ti|da|ne|act|number|song|son|pro|est|jam|mic|mat|mar|man|pet|kin|king|the|this|jug|dust|prove|lame|lament|revel|math|gala|gene|cant|chronic)$/i;
const ALSO_A_NAME =
  /^(?:.{1,4}|joshua|esther|isaiah|jeremiah|ezekiel|daniel|hosea|jonah|micah|malachi|matt?hew|james|titus|numbers?|judges?|roman|hebrew|philip|phillip|solomon)$/i;
const SET_APART = /(?:[([;-]|\b(?:see|cf\.?)) *$/i;
const CUE_BEFORE =
  /\b(?:in|read|reading|from|of|on|at|open|study|studying|(?:turn|turned|turning|me|bibles?|back|come|go|now) to) +$/i;
const CUE_AFTER =
  /^ *(?:$|[\n.,;:!?)\]("“”-]|(?:says?|tells|reads|teaches|shows|records|reminds|gives|opens|begins|ends|closes|describes|is|we|where|and|KJV)\b)/;
const QUOTE_BEFORE = /(?:["”'’»][ .,]*[([-]+|\n[> ]*-+|(?:^|\n) *>.*\() *(?:[1-4] )?$/;
const QUOTE_AFTER = /^,? (?:says|reads|tells us|we read)[,:]?\s*["“‘'>]/;
const TIME_WORD =
  /day$|^(?:at|about|around|by|from|until|before|after|to(?:night|morrow)|morning|evening|page|minute|track|room|act|book)$/i;

interface Surroundings {
  before: string;
  written: string;
  after: string;
}

/** An unknown name counts only in the very place of a citation: “…” (Hezekiah 2:1). */
function citesUnknownBook(name: string, { before, written, after }: Surroundings): boolean {
  if (!/^[A-Z].*\d:\d/.test(written) || TIME_WORD.test(name)) return false;
  return (QUOTE_BEFORE.test(before) && CUE_AFTER.test(after)) || QUOTE_AFTER.test(after);
}

const isCued = (before: string) => SET_APART.test(before) || CUE_BEFORE.test(before);
const isCapital = (name: string) => /^[A-Z]/.test(name);

function readsAsVerse(
  { name, numbered }: Mention,
  exists: boolean,
  { before, written, after }: Surroundings,
): boolean {
  if (numbered) return true;
  if (EVERYDAY_WORD.test(name)) {
    const shortened = name.length > 2 || written.includes(`${name}.`);
    return isCapital(name) && (shortened || isCued(before) || QUOTE_AFTER.test(after));
  }
  const mayBeDecimal = ALSO_A_NAME.test(name) && /^\w+ \d+\.\d+$/.test(written);
  return !mayBeDecimal || isCued(before) || QUOTE_AFTER.test(after) || (exists && isCapital(name));
}

function readsAsChapter(
  { name, numbered }: Mention,
  exists: boolean,
  { before, written, after }: Surroundings,
): boolean {
  if (COUNTED.test(after) || / I$/.test(written) || (!numbered && EVERYDAY_WORD.test(name)))
    return false;
  if (/\bch/i.test(written.slice(name.length))) return true;
  if (numbered || !ALSO_A_NAME.test(name)) return isCapital(name) || exists;
  // "James II" and "John XXIII" are men.
  if (!isCapital(name) || /[a-z] [IVXLC]+$/.test(written)) return false;
  if (!exists) return (isCued(before) && CUE_AFTER.test(after)) || QUOTE_AFTER.test(after);
  return isCued(before) || CUE_AFTER.test(after) || /(?:^|[\n.!?#]) *$/.test(before);
}

/** Tells "Mark 3:5" and "in Mark 3" from "Mark 3 years ago", "he is 40" and "see John 10:30 am". */
export function readsAsReference(
  mention: Mention,
  { from }: Entry,
  exists: boolean,
  around: Surroundings,
): boolean {
  if (/^ ?(?:[ap]\.m\.|(?:[ap]m|[AP]M|o['’]clock)\b)/.test(around.after)) return false;
  if (mention.family.length === 0) return citesUnknownBook(mention.name, around);
  if (from.verse !== undefined) return readsAsVerse(mention, exists, around);
  return mention.book !== undefined && readsAsChapter(mention, exists, around);
}
