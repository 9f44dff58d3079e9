/**
 * Evens out spaces, dashes, emphasis marks and line ends, joins hard-wrapped lines, and turns
 * "23rd Psalm" round.
 * Every character keeps its offset, so what is found in the result points into the original.
 */
export function plainText(text: string): string {
  return text
    .replace(/\r(?!\n)|[\u2028\u2029]/g, '\n')
    .replace(/^( {0,8})\*(?= )/gm, '$1+')
    .replace(/[^\S\n ]|[*_\u200b]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/：/g, ':')
    .replace(/\b(\d{1,3})(?:st|nd|rd|th) Psalm\b/gi, 'Psalm   $1')
    .replace(/([\w.,;:] ?)\n(?! {0,8}\d{1,3}[.)] )(?= {0,8}\w)/g, '$1 ');
}

/** The name of a translation, as it follows a reference. */
export const VERSION = String.raw`(?:[AN]?KJV|K\.J\.V\.?|[AR]\. ?V\.?|AV|RV|ASV|ESV|NIV|NLT|NASB|N?RSV|H?CSB|WEB|NET|MSG|AMP|King James(?: Version| Bible)?|Authori[sz]ed Version)`;
