import type { SermonSummary, SermonDoc } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { onPassage } from './passageSearch';
import { fold, hasWord, wordsOf } from './words';

/** How long the search may hold the thread before a keystroke gets its turn. */
const SLICE_MS = 12;

export interface Match {
  sermon: SermonSummary;
  by?: 'title' | 'passage' | 'text';
}

export function searchableText(doc: SermonDoc) {
  const sections = liveSections(doc).flatMap(({ heading, body }) => [heading, body]);
  return [...sections, doc.sermon.sourceText].filter(Boolean).join('\n');
}

/** Finds sermons by passage, then by phrase, then by scattered words. Each is read from storage once. */
export function createDeepSearch(read: (id: string) => Promise<SermonDoc | null>) {
  const texts = new Map<string, { updatedAt: string; text: string }>();

  async function textOf({ id, updatedAt }: SermonSummary) {
    const known = texts.get(id);
    if (known?.updatedAt === updatedAt) return known.text;
    const doc = await read(id);
    const text = doc ? fold(searchableText(doc)) : '';
    texts.set(id, { updatedAt, text });
    return text;
  }

  return async (
    sermons: readonly SermonSummary[],
    query: string,
    signal: AbortSignal,
  ): Promise<Match[]> => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const isOnPassage = onPassage(query);
    const passages: Match[] = [];
    const phrases: Match[] = [];
    const scattered: Match[] = [];
    let sliceEnd = Date.now() + SLICE_MS;

    for (const sermon of sermons) {
      if (Date.now() > sliceEnd) {
        await new Promise((resume) => setTimeout(resume));
        sliceEnd = Date.now() + SLICE_MS;
      }
      if (signal.aborted) return [];
      if (isOnPassage(sermon)) {
        passages.push({ sermon, by: 'passage' });
        continue;
      }
      const text = await textOf(sermon);
      if (hasWord(text, words.join(' '))) phrases.push({ sermon, by: 'text' });
      else if (words.every((word) => hasWord(text, word))) scattered.push({ sermon, by: 'text' });
    }
    return [...passages, ...phrases, ...scattered];
  };
}
