import type { DraftEntry, Reading } from './readPrompt';
import { capitalised, sketch } from './samplePlan';
import { answerAbout, versesOf } from './sampleProse';
import { inTurn } from './stock';

const NO_EDITS = {
  title: null,
  bigIdea: null,
  texts: [],
  minutes: null,
  remove: [],
  write: [],
  order: [],
};
const QUESTION =
  /^(?!(?:can|could|would|will) you\b)(?:.*\?\s*$|(?:is|are|does|why|what|how|thanks?)\b)/is;

const keysOf = (entries: { key: string }[]) => entries.map(({ key }) => key);

/** The sections that a request names, as "point 2", "points 2 and 3" or "the introduction". */
function namedIn(request: string, sections: DraftEntry[]): DraftEntry[] {
  const numbers = /\bpoints? \d/i.test(request)
    ? request.replace(/verses? \d+|\d+:\d+/gi, '').match(/\d+/g)
    : null;
  return sections.filter(({ kind, point }) =>
    kind === 'point' ? numbers?.includes(String(point)) : request.toLowerCase().includes(kind),
  );
}

function editsFor(reading: Reading, request: string) {
  const sections = reading.draft().filter(({ kind }) => kind !== 'title');
  const named = namedIn(request, sections);
  const verses = versesOf(reading, 'mentioned', 'passage');
  const write = (
    { key, kind, heading }: Omit<DraftEntry, 'point' | 'fixed'>,
    index: number,
    size = 'same',
  ) => ({
    key,
    direction: request.slice(0, 120),
    size,
    ...sketch(kind, heading, inTurn(verses, index), index),
  });

  const minutes = Number(/(\d+)[ -]min/i.exec(request)?.[1]);
  if (minutes) {
    const surplus = sections.length - Math.round(3 + Math.min(60, minutes) / 5);
    const spare = sections.slice(2, -2).filter(({ fixed }) => !fixed);
    return {
      reply: `I am bringing the sermon to ${minutes} minutes.`,
      minutes,
      remove: surplus > 0 ? keysOf(spare.slice(-surplus)) : [],
      write: Array.from({ length: -surplus }, (_, index) =>
        write(
          { key: `n${index + 1}`, kind: 'point', heading: `A closer look, part ${index + 1}` },
          sections.length + index,
        ),
      ),
    };
  }

  const [one, other] = named;
  if (/swap|switch/i.test(request) && one && other) {
    const swapped = sections.map((each) => (each === one ? other : each === other ? one : each));
    return { reply: 'I am swapping those two.', order: keysOf(swapped) };
  }

  const [, kind, subject] =
    /add (?:an?|another) (point|illustration|application)(?: (?:on|about) ([^.?!]+))?/i.exec(
      request,
    ) ?? [];
  if (kind) {
    const added = {
      key: 'n1',
      kind: kind.toLowerCase(),
      heading: capitalised(subject ?? 'One thing more'),
    };
    return { reply: `I am adding “${added.heading}”.`, write: [write(added, sections.length)] };
  }

  if (/remove|delete|drop/i.test(request) && one)
    return { reply: 'I am taking that out.', remove: keysOf(named) };

  const title = /(?:call it|title to|retitle it) (.+)/i.exec(request)?.[1];
  if (title) return { reply: 'I am changing the title.', title };

  const size = /short|trim/i.test(request)
    ? 'shorter'
    : /longer|expand/i.test(request)
      ? 'longer'
      : 'same';
  const open = (one ? named : sections).filter(({ fixed }) => !fixed);
  if (open.length === 0) {
    return {
      reply:
        'You wrote that by hand, so I have left it alone. Release it in the editor, or use Revise with AI.',
    };
  }
  return {
    reply: 'I am revising the draft as you ask.',
    write: open.map((each) => write(each, sections.indexOf(each), size)),
  };
}

/** Understands a handful of requests by their wording; any other rewrites what it may. */
export function sampleTurn(reading: Reading) {
  const request = reading.tag('request');
  if (request && !QUESTION.test(request)) {
    const { reply, ...edits } = editsFor(reading, request);
    return { intent: 'change', reply, ...NO_EDITS, ...edits };
  }
  const verses = versesOf(reading, 'mentioned', 'passage');
  const number = /verse (\d+)/i.exec(request)?.[1];
  const asked = verses.filter(({ reference }) => reference.endsWith(`:${number}`));
  return {
    intent: 'answer',
    reply: answerAbout(asked.length > 0 ? asked : verses, request),
    ...NO_EDITS,
  };
}
