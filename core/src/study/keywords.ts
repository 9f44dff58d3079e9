const FUNCTION_WORDS = new Set(
  `a about after again against all also am among an and any are art as at be because been before being
  but by can cannot could did didst do does doth down during even every for forth from had hast hath
  have he her here him himself his how i if in into is it its let lo may me might mine my neither no
  nor not now o of off on one or our ours out over own s said saith say saying shall shalt she should
  so such than that the thee their them themselves then there therefore thereof these they thine thing
  things this those thou though through thus thy thyself till to unto up upon us was we were what when
  where wherefore which while who whom whose why will wilt with would ye yea yet you your yourselves`.split(
    /\s+/,
  ),
);

/** Rough, but it knows the KJV's endings: "loveth", "loved", "loving" and "love" share a stem. */
export const stem = (word: string) =>
  word
    .replace(/^(.{2,})(?:ie[sd]|ieth|iest)$/, '$1y')
    .replace(/^(.{3,}?)(?:eth|edst|est|ings?|ed|es)$|^(.{2,}[^su])s$/, '$1$2')
    .replace(/^(.{3,})e$/, '$1');

export const wordsIn = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z]+/g) ?? [];

export const isKeyword = (word: string) => !FUNCTION_WORDS.has(word);

/** The stems of the words that carry a text's meaning, in order. */
export const keywordsOf = (text: string) => wordsIn(text).filter(isKeyword).map(stem);
