import type { SermonSummary, SermonDoc } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { createPassageFilter } from './passageSearch';
import { fold, hasWord, wordsOf } from './words';

/** How long the search may hold the thread before a keystroke gets its turn. */
const SLICE_MS = 12;
const BATCH = 8;
const REPORT_MS = 300;

export interface Match {
  sermon: SermonSummary;
  by?: 'title' | 'passage' | 'text';
}

interface Run {
  signal: AbortSignal;
  /** Gets the matches so far while a long search goes on. */
  onProgress: (matches: Match[]) => void;
}

async function inSlices<Item>(
  items: readonly Item[],
  signal: AbortSignal,
  work: (batch: Item[]) => Promise<void> | void,
) {
  let sliceEnd = Date.now() + SLICE_MS;
  for (let start = 0; start < items.length && !signal.aborted; start += BATCH) {
    await work(items.slice(start, start + BATCH));
    if (Date.now() < sliceEnd) continue;
    await new Promise((resume) => setTimeout(resume));
    sliceEnd = Date.now() + SLICE_MS;
  }
}

export function searchableText(doc: SermonDoc) {
  const sections = liveSections(doc).flatMap(({ heading, body }) => [heading, body]);
  return [...sections, doc.sermon.sourceText].filter(Boolean).join('\n');
}

/** Finds sermons by passage, then by phrase, then by scattered words. Each is read from storage once. */
export function createDeepSearch(read: (id: string) => Promise<SermonDoc | null>) {
  const texts = new Map<string, { updatedAt: string; text: string }>();

  async function withText(sermon: SermonSummary) {
    const known = texts.get(sermon.id);
    if (known?.updatedAt === sermon.updatedAt) return { sermon, text: known.text };
    const doc = await read(sermon.id);
    const text = doc ? fold(searchableText(doc)) : '';
    texts.set(sermon.id, { updatedAt: sermon.updatedAt, text });
    return { sermon, text };
  }

  return async (sermons: readonly SermonSummary[], query: string, { signal, onProgress }: Run) => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const isOnPassage = createPassageFilter(query);
    const found: Match[] = [];
    const others: SermonSummary[] = [];
    // Held back until the end, so that results on screen only ever grow downwards.
    const scattered: Match[] = [];
    let reportAt = Date.now() + REPORT_MS;

    await inSlices(sermons, signal, (batch) => {
      for (const sermon of batch) {
        if (isOnPassage(sermon)) found.push({ sermon, by: 'passage' });
        else others.push(sermon);
      }
    });
    await inSlices(others, signal, async (batch) => {
      for (const { sermon, text } of await Promise.all(batch.map(withText))) {
        if (hasWord(text, words.join(' '))) found.push({ sermon, by: 'text' });
        else if (words.every((word) => hasWord(text, word))) scattered.push({ sermon, by: 'text' });
      }
      if (Date.now() < reportAt) return;
      onProgress([...found]);
      reportAt = Date.now() + REPORT_MS;
    });
    return [...found, ...scattered];
  };
}
