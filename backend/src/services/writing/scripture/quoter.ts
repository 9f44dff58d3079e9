import { formatReference, loadVerses, parseReference } from '@tertius/core/scripture';
import { cleanText } from '@tertius/core/text';

/** Past this a token is left as a reference: a long reading would only pad the sermon. */
const MAX_QUOTED_VERSES = 12;

/** A token, with any quotation marks, citation and full stop that the model put round it. */
const TOKEN =
  /(?:^>[ \t]*)?["“*]{0,3}\{\{([^{}\n]{1,80})\}\}["”*]{0,3}(?: ?\([^()\n]{1,24}\d\))?[.,;]?["”]?/gm;
const QUOTATION = /^> “.+” \(([^()\n]+)\)$/gm;
/** The end of a text that is still arriving, for as long as more text could change how it reads. */
const UNSETTLED = /[\s>"“*]{1,8}$|[\s>"“*]{0,8}\{(?:\{[^{}\n]{0,80}(?:\}(?:\}[^\n]{0,32})?)?)?$/;
const LONGEST_UNSETTLED = 140;

export type Quoter = ReturnType<typeof createQuoter>;

async function blockQuotes(typed: string): Promise<string | null> {
  const parsed = parseReference(typed);
  if (!parsed.ok) return null;
  const length = parsed.references.reduce((sum, ref) => sum + ref.verseEnd - ref.verseStart + 1, 0);
  if (length > MAX_QUOTED_VERSES) return null;
  const quotes = parsed.references.map(async (reference) => {
    const verses = await loadVerses(reference);
    return `> “${verses.map(({ text }) => text).join(' ')}” (${formatReference(reference)})`;
  });
  return (await Promise.all(quotes)).join('\n\n');
}

/** In "as we read in {{John 3:16}}" or "{{John 3:16}} tells us", the token is only a citation. */
function standsInSentence(before: string, after: string): boolean {
  return /[\p{L}(] ?$/u.test(before) || /^ \p{Ll}/u.test(after);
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
    const text = cleanText(written);
    await learn(text, TOKEN);
    return text
      .replace(TOKEN, (match: string, typed: string, at: number) => {
        const end = at + match.length;
        const quote = quotes.get(typed);
        const before = text.slice(Math.max(0, at - 2), at);
        // After the model's own quotation it is that quotation's citation, which gets it checked.
        if (/^["”] \{/.test(before + match)) return match.replace('{{', '(').replace('}}', ')');
        if (quote && !standsInSentence(before, text.slice(end, end + 2))) return `\n\n${quote}\n\n`;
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
