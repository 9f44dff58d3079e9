import { countVerses, findReferences, formatReference, loadVerses } from '@tertius/core/scripture';
import { cleanText } from '@tertius/core/text';
import { resolve } from './grounding';

/** Past this a token is left as a reference: a long reading would only pad the sermon. */
const MAX_QUOTED_VERSES = 12;

/** A token with the wrong brackets: {John 3:16}, {{John 3:16}, {{{John 3:16}}} or [[John 3:16]]. */
const LOOSE_TOKEN = /(?:\{{1,3}|\[\[)([^{}[\]\n]{1,30}\d:\d[^{}[\]\n]{0,30})(?:\}{1,3}|\]\])/g;
/** A token, with any quotation marks, citation and full stop that the model put round it. */
const TOKEN =
  /(?:^>[ \t]*)?["“*]{0,3}\{\{([^{}\n]{1,600})\}\}["”*]{0,3}(?: ?\([^()\n]{1,24}\d\))?[.,;]?["”]?/gm;
const QUOTATION = /^> “.+” \(([^()\n]+)\)$/gm;
/** The end of a text that is still arriving, for as long as more text could change how it reads. */
const UNSETTLED = /[\s>"“*]{1,8}$|[\s>"“*]{0,8}\{{1,3}[^{}\n]{0,80}(?:\}[^\n]{0,33})?$/;
const LONGEST_UNSETTLED = 140;
/** The characters on each side of a token that decide whether it quotes or only cites. */
const CONTEXT_LENGTH = 12;

export type Quoter = ReturnType<typeof createQuoter>;

async function blockQuotes(typed: string): Promise<string | null> {
  const references = resolve([typed]);
  const verseCount = countVerses(references);
  if (verseCount === 0 || verseCount > MAX_QUOTED_VERSES) return null;
  const quotes = references.map(async (reference) => {
    const verses = await loadVerses(reference);
    return `> “${verses.map(({ text }) => text).join(' ')}” (${formatReference(reference)})`;
  });
  return (await Promise.all(quotes)).join('\n\n');
}

/** In "as we read in {{John 3:16}}" or "{{John 3:16}} tells us", the token is only a citation. */
function standsInSentence(before: string, after: string): boolean {
  const introducesQuotation = /\b(?:says|said|writes|wrote|reads|declares|tells us) $/.test(before);
  return (/[\p{L}(] ?$/u.test(before) && !introducesQuotation) || /^ \p{Ll}/u.test(after);
}

/** "Hezekiah 2:1" and the prompt's own example are not references to the quotation check. */
function namesUnknownBook(typed: string): boolean {
  const hasReferenceShape = /\d:\d|chapter:verse/.test(typed);
  return hasReferenceShape && resolve([typed]).length === 0 && findReferences(typed).length === 0;
}

function settled(text: string): string {
  let end = text.length;
  for (;;) {
    const tail = UNSETTLED.exec(text.slice(Math.max(0, end - LONGEST_UNSETTLED), end));
    if (!tail) return text.slice(0, end);
    end -= tail[0].length;
  }
}

/** Trades the model's {{John 3:16}} tokens for the bundled text, so that no verse is from memory. */
export function createQuoter() {
  const quotes = new Map<string, string | null>();

  async function learn(text: string, pattern: RegExp) {
    for (const [, typed = ''] of text.matchAll(pattern)) {
      if (!quotes.has(typed)) quotes.set(typed, await blockQuotes(typed));
    }
  }

  async function expand(written: string): Promise<string> {
    const text = cleanText(written)
      // Some models escape a line break twice.
      .replaceAll('\\n', '\n')
      .replace(LOOSE_TOKEN, '{{$1}}');
    await learn(text, TOKEN);
    return text
      .replace(TOKEN, (match: string, typed: string, at: number) => {
        const end = at + match.length;
        const quote = quotes.get(typed);
        const before = text.slice(Math.max(0, at - CONTEXT_LENGTH), at);
        const after = text.slice(end, end + CONTEXT_LENGTH);
        // After the model's own quotation it is that quotation's citation, which gets it checked.
        if (/^["”] \{/.test(before.slice(-2) + match))
          return match.replace('{{', '(').replace('}}', ')');
        const citesNextQuotation = /^(?:: | [–—-] | )["“]/.test(after);
        if (quote && !citesNextQuotation && !standsInSentence(before, after))
          return `\n\n${quote}\n\n`;
        if (!quote && namesUnknownBook(typed))
          return `[Add a verse: ${typed.trim()} is not in the KJV]`;
        // A reference that does not exist stays in sight, where the quotation check marks it.
        return match.replace(/[{}]/g, '');
      })
      .replace(/\s{2,}/g, (space) => (/\n\s*\n/.test(space) ? '\n\n' : space))
      .trim();
  }

  return {
    expand,

    /** The start of what `expand` will give for the finished text. */
    preview: (written = '') => expand(settled(written)),

    /** Turns exact quotations back into tokens, for text that the model is to write out again. */
    async collapse(text: string): Promise<string> {
      await learn(text, QUOTATION);
      return text.replace(QUOTATION, (quote, typed: string) =>
        quotes.get(typed) === quote ? `{{${typed}}}` : quote,
      );
    },
  };
}
