import type { TextRange } from '../types';

/** Spellings that printings of the KJV differ on, each as [a pattern, the form that stands for both]. */
const SPELLINGS: [RegExp, string][] = [
  [/^en(quir|treat|clos|graft|sampl)/, 'in$1'],
  [/^shew/, 'show'],
  [
    /(arm|behavi|clam|col|endeav|fav|hon|lab|neighb|od|parl|rig|rum|sav|savi|succ|val|vap)our/,
    '$1or',
  ],
  [/([a-z])ae(?=[a-km-z])/, '$1e'],
  [/^(counsel|marvel|travel|revel|jewel|wool)l(?=[eio])/, '$1'],
  [/^counseler/, 'counselor'],
  [/^(ful|skil|wil)l(?=ness|ful)/, '$1'],
  [/^fulfill/, 'fulfil'],
  [/^(mus|publ|heret|lunat|traff|garl)ick/, '$1ic'],
  [/^(of|de)fense/, '$1fence'],
  [/^(recompen|preten|expen|licen)c/, '$1s'],
  [/^(sepulch|scept|theat|mit|nit)er/, '$1re'],
  [/^bapti[sz]e/, 'baptize'],
  [/^(un)?moveable/, '$1movable'],
  [/^unblameabl/, 'unblamabl'],
  [/^unreproveable/, 'unreprovable'],
  [/^stedfast/, 'steadfast'],
  [/^plough/, 'plow'],
  [/^subtil(?=$|ty)/, 'subtle'],
  [/^plaister/, 'plaster'],
  [/^ciel/, 'ceil'],
  [/^grey/, 'gray'],
  [/^ancle/, 'ankle'],
];

const RESPELLED = new Map(
  Object.entries({
    cloke: 'cloak',
    sope: 'soap',
    ax: 'axe',
    rasor: 'razor',
    morter: 'mortar',
    spunge: 'sponge',
    vail: 'veil',
    aught: 'ought',
    jubile: 'jubilee',
    jailor: 'jailer',
    chesnut: 'chestnut',
    sycomore: 'sycamore',
    cuckow: 'cuckoo',
    throughly: 'thoroughly',
    oh: 'o',
    forbad: 'forbade',
    hungred: 'hungered',
    lothe: 'loathe',
    soder: 'solder',
    caterpiller: 'caterpillar',
  }),
);

const ANY_SPELLING = new RegExp(SPELLINGS.map(([{ source }]) => source).join('|'));
const REMEMBERED_WORDS = 50_000;
const keys = new Map<string, string>();

/** Letters of any alphabet count, so that a foreign word cannot pass unseen. */
const WORD = /[a-zA-Z\u00c0-\u1fff\u3040-\ud7ff\ufb00-\ufb06]+(?:['’\u00ad][a-zA-Z]+)*|\d+/g;

/** A word without its case, accents, apostrophes and edition's spelling. */
function wordKey(word: string): string {
  const known = keys.get(word);
  if (known !== undefined) return known;
  let key = word
    .toLowerCase()
    .normalize('NFKD')
    .replace(/['’ʼ\u00ad\u0300-\u036f]/g, '')
    .replace(/æ/g, 'ae');
  if (ANY_SPELLING.test(key)) {
    key = SPELLINGS.reduce((spelling, [pattern, form]) => spelling.replace(pattern, form), key);
  }
  key = RESPELLED.get(key) ?? key;
  if (keys.size > REMEMBERED_WORDS) keys.clear();
  keys.set(word, key);
  return key;
}

export const wordKeys = (text: string): string[] => (text.match(WORD) ?? []).map(wordKey);

export interface Word extends TextRange {
  key: string;
}

export const findWords = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    key: wordKey(word),
    start: index,
    end: index + word.length,
  }));
