import type { Sermon, SermonDoc } from '@tertius/core/schemas';
import { liveSections, sermonWords } from '@tertius/core/sermon';
import { applyDraft, draftOf } from '@tertius/core/sync';
import { countWords } from '@tertius/core/text';
import { createSampleModel, type SampleOptions } from '../../../dev/model/sampleModel';
import type { LanguageModel } from '../../src/services/writing/languageModel';
import type { WritingSettings } from '../../src/services/writing/settings';
import type { Delta, SermonInput } from '../../src/services/writing/types';
import { createWriter } from '../../src/services/writing/writer';

export const NO_VOICE = { convictions: '', style: '', samples: [] };

export function blankSermon(fields: Partial<Sermon> = {}): SermonDoc {
  const at = '2027-01-01T00:00:00.000Z';
  const sermon: Sermon = {
    id: 'sermon',
    userId: 'user',
    title: 'Romans 8:28-39',
    sourceType: 'passage',
    sourceText: 'Romans 8:28-39',
    occasion: 'sunday',
    targetLengthMin: 30,
    audienceNote: null,
    notes: null,
    passages: null,
    status: 'drafting',
    orderedAt: null,
    updatedAt: at,
    createdAt: at,
    deletedAt: null,
    ...fields,
  };
  return { sermon, sections: [], outline: [] };
}

interface Options extends SampleOptions {
  sermon?: Partial<Sermon>;
  settings?: Partial<WritingSettings>;
  /** Puts something between the writer and the stand-in. */
  through?: (model: LanguageModel) => LanguageModel;
}

/** A writer, its stand-in and one sermon, which keeps each draft as the server would. */
export function startWriting({
  sermon,
  settings,
  through = (model) => model,
  ...options
}: Options = {}) {
  const model = createSampleModel(options);
  const writer = createWriter(through(model), {
    concurrency: 16,
    timeoutSeconds: 60,
    contextTokens: 32_768,
    ...settings,
  });
  const stopper = new AbortController();

  const desk = {
    model,
    writer,
    doc: blankSermon(sermon),
    deltas: [] as Delta[],
    checkpoint: undefined as unknown,
    stop: () => stopper.abort(new Error('stopped')),

    run() {
      desk.deltas = [];
      model.calls.length = 0;
      return {
        signal: stopper.signal,
        emit: (delta: Delta) => void desk.deltas.push(delta),
        checkpoint: desk.checkpoint,
        saveCheckpoint: (saved: unknown) =>
          void (desk.checkpoint = JSON.parse(JSON.stringify(saved))),
      };
    },

    async say(message?: string, input: Partial<SermonInput> = {}) {
      const { doc } = desk;
      const result = await writer.sermon(
        { doc, message, history: [], voice: NO_VOICE, ...input },
        desk.run(),
      );
      if (result.draft) desk.doc = applyDraft(doc, draftOf(doc), result.draft, new Date());
      desk.checkpoint = undefined;
      return result;
    },

    editByHand(id: string, body: string) {
      const sections = desk.doc.sections.map((each) =>
        each.id === id ? { ...each, body, wordCount: countWords(body), editedByUser: true } : each,
      );
      desk.doc = { ...desk.doc, sections };
    },

    sections: () => liveSections(desk.doc),
    words: () => sermonWords(desk.sections()),

    /** What the bubble shows: the deltas of the last attempt. */
    shown() {
      const last = desk.deltas.at(-1)?.attempt;
      return desk.deltas.map(({ text, attempt }) => (attempt === last ? text : '')).join('');
    },
  };
  return desk;
}

export async function startWithDraft(options?: Options) {
  const desk = startWriting(options);
  await desk.say();
  return desk;
}

export const isSection = (call: { prompt: string }, key: string) =>
  call.prompt.includes(`Write section ${key} `);

const sketch = (fields = {}) => ({
  kind: 'point',
  heading: 'A heading',
  claim: 'God keeps his word.',
  verses: ['Romans 8:28'],
  image: '',
  handover: '',
  ...fields,
});

export const sketches = (length: number, fields = {}) =>
  Array.from({ length }, (_, index) => sketch({ heading: `Heading ${index + 1}`, ...fields }));

export const write = (key: string, fields = {}) => ({
  key,
  direction: 'Change it.',
  size: 'same',
  ...sketch(fields),
});

export const edits = (fields = {}) => ({
  intent: 'change',
  reply: 'Done.',
  title: null,
  minutes: null,
  remove: [],
  write: [],
  order: [],
  ...fields,
});

export const plan = (fields = {}) => ({
  bigIdea: 'God keeps his word.',
  title: 'Kept',
  texts: ['Romans 8:28'],
  sections: sketches(9),
  ...fields,
});
