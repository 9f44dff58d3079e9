const list = (phrases: string) => phrases.split('|');

const OPENINGS = list(
  'And yet|In the end|Even now|Long before dawn|Week after week|Against all expectation|Here|Slowly|In a hard year|At the kitchen table|On the road home|When the harvest fails|Without a word|For forty years|This morning',
);
const SUBJECTS = list(
  'the shepherd|a tired widow|the apostle|our neighbour|the whole church|a frightened child|the psalmist|every pilgrim|the elder brother|a stranger at the gate|the prophet|an honest doubter|the farmer|a faithful friend',
);
const VERBS = list(
  'remembers|waits for|stumbles upon|asks for|rests in|sings of|carries|learns to trust|cannot earn|gives thanks for|returns to|is surprised by|holds on to|bears witness to',
);
const OBJECTS = list(
  'an older promise|the patience of God|mercy that was never owed|bread enough for the day|a peace that outlasts the storm|the cost of forgiveness|hope with its sleeves rolled up|the Father’s welcome|a quiet kind of courage|grace|the light that darkness never mastered|an open door',
);
const ENDINGS = list(
  '.|.|.|, and so may we.|, though nobody is watching.|; nothing else will do.|, and the night grows shorter.| while the city sleeps.|, one ordinary day at a time.',
);
const QUOTATIONS = [
  '“The LORD is my shepherd; I shall not want.” (Psalm 23:1)',
  '“God is our refuge and strength, a very present help in trouble.” (Psalm 46:1)',
  '“Thy word is a lamp unto my feet, and a light unto my path.” (Psalm 119:105)',
  '“Blessed are they that mourn: for they shall be comforted.” (Matthew 5:4)',
  '“Come unto me, all ye that labour and are heavy laden, and I will give you rest.” (Matthew 11:28)',
  '“For with God nothing shall be impossible.” (Luke 1:37)',
  '“Let not your heart be troubled: ye believe in God, believe also in me.” (John 14:1)',
  '“Be not overcome of evil, but overcome evil with good.” (Romans 12:21)',
  '“Casting all your care upon him; for he careth for you.” (1 Peter 5:7)',
  '“We love him, because he first loved us.” (1 John 4:19)',
];

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Varied sermon-like text. The same seed always gives the same text. */
export function sermonText(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const below = (limit: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  const pick = (choices: string[]) => choices[below(choices.length)] ?? '';
  const sentence = () =>
    `${pick(OPENINGS)}, ${pick(SUBJECTS)} ${pick(VERBS)} ${pick(OBJECTS)}${pick(ENDINGS)}`;

  return {
    sentence,
    heading: () => capitalised(pick(OBJECTS)),
    title: () => capitalised(`${pick(SUBJECTS)} ${pick(VERBS)} ${pick(OBJECTS)}`),

    /** Paragraphs of exactly this many words, with an exact quotation where one fits. */
    body(words: number) {
      const paragraphs: string[] = [];
      for (let left = words; left > 0;) {
        const quotation = pick(QUOTATIONS).split(' ');
        const quotes = paragraphs.length % 4 === 1 && quotation.length < left;
        const prose = Array.from({ length: 3 + below(3) }, sentence).join(' ');
        const taken = quotes ? quotation : prose.split(' ').slice(0, left);
        paragraphs.push(quotes ? `> ${taken.join(' ')}` : taken.join(' ').replace(/[,;.]?$/, '.'));
        left -= taken.length;
      }
      return paragraphs.join('\n\n');
    },
  };
}
