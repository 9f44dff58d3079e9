import type { Mention } from './mentions';
import type { Entry } from './numbers';

/** What follows a number that counts something or tells the time. */
export const COUNTED =
  /^[ -]?(?:(?:second|minute|hour|day|night|week|month|year|time|dollar|pound|cent|mile|point|kid|student)s?|people|men|women|children|feet|percent|per cent|more|other|hundred|thousand|million|[ap]\.?m|o['’]clock)\b/i;

const EVERYDAY_WORD =
  /^(?:is|am|he|so|ho|la|re|de|na|ma|mi|pm|pa|es|ti|da|ne|act|number|song|son|pro|est|jam|mic|mat|mar|man|pet|kin|king|the|this|jug|dust)$/i;
const ALSO_A_NAME =
  /^(?:.{1,4}|joshua|esther|isaiah|jeremiah|ezekiel|daniel|hosea|jonah|micah|malachi|matt?hew|james|titus|numbers?|judges?|roman|hebrew)$/i;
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

/** Tells "Mark 3:5" and "in Mark 3" from "Mark 3 years ago", "he is 40" and "see John 10:30 am". */
export function readsAsReference(
  { name, numbered, family, book }: Mention,
  { from }: Entry,
  exists: boolean,
  around: Surroundings,
): boolean {
  const { before, written, after } = around;
  if (/^ ?(?:[ap]\.m\.|(?:[ap]m|[AP]M|o['’]clock)\b)/.test(after)) return false;
  if (family.length === 0) return citesUnknownBook(name, around);

  const capital = /^[A-Z]/.test(name);
  const setApart = SET_APART.test(before);
  const cued = setApart || CUE_BEFORE.test(before);
  const everyday = !numbered && EVERYDAY_WORD.test(name);
  if (from.verse !== undefined) {
    if (!everyday)
      return capital || numbered || /\d ?: ?\d|v/.test(written) || !ALSO_A_NAME.test(name);
    return (
      capital &&
      (cued || name.length > 2 || written.includes(`${name}.`) || QUOTE_AFTER.test(after))
    );
  }

  if (!book || everyday || COUNTED.test(after) || / [Ii]$/.test(written)) return false;
  if (/\bch/i.test(written.slice(name.length))) return true;
  // "James II" and "John XXIII" are men.
  if (from.chapter !== undefined && /[a-z] [IVXLC]+$/.test(written) && ALSO_A_NAME.test(name))
    return false;
  if (numbered || !ALSO_A_NAME.test(name)) return capital || exists;
  if (!capital) return false;
  return exists
    ? cued || CUE_AFTER.test(after)
    : (cued && CUE_AFTER.test(after)) || QUOTE_AFTER.test(after);
}
