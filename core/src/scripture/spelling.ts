type Rule = readonly [pattern: RegExp, replacement: string];

/** Spellings of other KJV printings, each with the one that the bundled text always uses. */
const AS_BUNDLED: Rule[] = [
  [/^inquir/, 'enquir'],
  [/^show(?!er)/, 'shew'],
  [
    /(^arm|behavi|^clam|^col|endeav|fav|hon|lab|neighb|^od|parl|^rig|^rum|savi?|succ|^val|^vap)or(?!ous)/,
    '$1our',
  ],
  [/^(counsel|marvel|travel|revel|wool)(?=[eio])/, '$1l'],
  [/^counseller/, 'counsellor'],
  [/^(ful|skil|wil)l(?=ness|ful)/, '$1'],
  [/^fulfill$/, 'fulfil'],
  [/^(mus|publ|heret|lunat|traff|garl)ic(?=$|ly)/, '$1ick'],
  [/^(offen|defen|preten|licen)se/, '$1ce'],
  [/^(sepulch|scept|theat|mit|nit)er/, '$1re'],
  [/(mov|blam|reprov)abl/, '$1eabl'],
  [/^(galil|arimath|zacch|bartim|alph|thadd|c)e(?=an?s?$|us$|sar)/, '$1ae'],
  [/^steadfast/, 'stedfast'],
  [/^subtle/, 'subtil'],
  [/^plaster/, 'plaister'],
  [/^ceil/, 'ciel'],
  [/^grey(?!h)/, 'gray'],
  [/^ancle/, 'ankle'],
  [/^sycamore/, 'sycomore'],
  [/^caterpillar/, 'caterpiller'],
  [/^cloak$/, 'cloke'],
  [/^sope$/, 'soap'],
  [/^ax$/, 'axe'],
  [/^rasor$/, 'razor'],
  [/^sponge$/, 'spunge'],
  [/^aught$/, 'ought'],
  [/^jubilee$/, 'jubile'],
  [/^jailer$/, 'jailor'],
  [/^forbade$/, 'forbad'],
];

/** Words that the bundled text itself spells both ways. */
const EITHER_WAY: Rule[] = [
  [/^en(?=treat|clos|graft)/, 'in'],
  [/^(jud|idum|chald)aea/, '$1ea'],
  [/^recompenc/, 'recompens'],
  [/^plough/, 'plow'],
  [/^vail/, 'veil'],
  [/^loth/, 'loath'],
  [/^morter$/, 'mortar'],
  [/^throughly$/, 'thoroughly'],
  [/^hungred$/, 'hungered'],
  [/^oh$/, 'o'],
];

function speller(rules: readonly Rule[]) {
  const anyRule = new RegExp(rules.map(([{ source }]) => source).join('|'));
  return (word: string) =>
    anyRule.test(word) ? rules.reduce((spelling, rule) => spelling.replace(...rule), word) : word;
}

const asBundled = speller(AS_BUNDLED);

/** A word as the bundled text would spell it, without case, accents or apostrophes. */
export const bundledSpelling = (word: string): string =>
  asBundled(
    word
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’ʼ\u00ad]/g, '')
      .replace(/æ/g, 'ae'),
  );

export const oneSpelling = speller(EITHER_WAY);
