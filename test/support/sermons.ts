import { randomUUID } from 'node:crypto';
import {
  OCCASIONS,
  sermonDocSchema,
  syncResponseSchema,
  type ChangeOf,
  type NewChange,
  type NewSection,
  type SectionKind,
} from '@tertius/core/schemas';
import { WORDS_PER_MINUTE } from '@tertius/core/sermon';
import { countWords } from '@tertius/core/text';
import type { Account } from '../../backend/test/support/client';
import { sermonText } from './sermonText';

type Creation = ChangeOf<'sermon.create'>;

export interface SermonOptions extends Partial<Omit<Creation, 'sections'>> {
  seed?: number;
  title?: string;
  /** How many sections, or the sections themselves with whatever is left out filled in. */
  sections?: number | Partial<NewSection>[];
  words?: number;
}

const PASSAGES = ['John 3:16', 'Psalm 23', 'Romans 8:28', 'Luke 15', 'Isaiah 40', 'Micah 6:8'];
const BATCH = 10;

function kindAt(index: number, count: number): SectionKind {
  if (index < 2) return index === 0 ? 'title' : 'introduction';
  return index === count - 1 ? 'conclusion' : 'point';
}

/** The change that creates a finished sermon with its outline, as the assistant would leave it. */
export function sampleSermon({
  seed = 1,
  sections = 6,
  title,
  words,
  ...fields
}: SermonOptions = {}) {
  const text = sermonText(seed);
  const { targetLengthMin = 30 } = fields;
  const passage = PASSAGES[seed % PASSAGES.length] ?? '';
  const name = title ?? text.title();
  const given =
    typeof sections === 'number' ? Array.from({ length: sections }, () => ({})) : sections;
  const share =
    ((words ?? targetLengthMin * WORDS_PER_MINUTE) - countWords(name)) / (given.length - 1);

  const section = (overrides: Partial<NewSection>, index: number): NewSection => {
    const heading = index === 0 ? '' : text.heading();
    const keyPoints = Array.from({ length: index === 0 ? 1 : 3 }, text.title);
    const speakerNotes = keyPoints.map(text.sentence).join('\n');
    return {
      id: randomUUID(),
      kind: kindAt(index, given.length),
      heading,
      body:
        index === 0 ? name : text.body(Math.round(share * index) - Math.round(share * (index - 1))),
      editedByUser: false,
      outline: { heading: heading || name, keyPoints, speakerNotes },
      ...overrides,
    };
  };

  return {
    type: 'sermon.create',
    id: randomUUID(),
    at: new Date().toISOString(),
    sermonId: randomUUID(),
    sourceType: 'passage',
    sourceText: passage,
    passages: passage,
    occasion: OCCASIONS[seed % OCCASIONS.length] ?? 'sunday',
    targetLengthMin,
    sections: given.map(section),
    ...fields,
  } satisfies Creation;
}

/** Sends changes through /sync, as another device of the account would. */
export async function pushChanges(account: Account, changes: NewChange[]) {
  let cursor: string | null = null;
  for (let start = 0; start < changes.length; start += BATCH) {
    const batch = changes
      .slice(start, start + BATCH)
      .map((change) => ({ id: randomUUID(), at: new Date().toISOString(), ...change }));
    const response = await account.call('POST', '/sync', { cursor, changes: batch });
    const answer = syncResponseSchema.parse(response.body);
    const refusal = answer.results.find(({ outcome }) => outcome === 'rejected');
    if (refusal) throw new Error(refusal.message);
    cursor = answer.cursor;
  }
}

export async function seedSermon(account: Account, options?: SermonOptions) {
  const sermon = sampleSermon(options);
  await pushChanges(account, [sermon]);
  return sermon;
}

export async function seedSermons(account: Account, count: number, options: SermonOptions = {}) {
  const { seed = 1 } = options;
  const sermons = Array.from({ length: count }, (_, index) =>
    sampleSermon({ ...options, seed: seed + index }),
  );
  await pushChanges(account, sermons);
  return sermons;
}

/** The sermon as the server has it now. */
export async function fetchSermon(account: Account, sermonId: string) {
  const response = await account.call('GET', `/sermons/${sermonId}`);
  return sermonDocSchema.parse(response.body);
}
