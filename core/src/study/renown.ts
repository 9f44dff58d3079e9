import { sizeOf, VERSE_TOTAL, type Span } from './spans';
import { loadNaves, type NavesTopic } from './topics';

/** A longer citation points at a story, and says little of any one verse in it. */
const LONGEST_COUNTED = 8;
/** About as often as Nave cites the best-known verses. */
const MOST_CITATIONS = 16;

function countCitations(topics: readonly NavesTopic[]) {
  const counts = new Float32Array(VERSE_TOTAL);
  for (const { subtopics } of topics) {
    for (const { spans } of subtopics) {
      // Short lists index names and objects. The long ones gather teaching.
      const weight = Math.min(1, spans.length / 10);
      for (const span of spans) {
        const size = sizeOf(span);
        for (let place = span.first; size <= LONGEST_COUNTED && place <= span.last; place++) {
          counts[place] = (counts[place] ?? 0) + weight / Math.sqrt(size);
        }
      }
    }
  }
  return counts;
}

let citations: Float32Array | undefined;

/** Gives how well known a passage's chief verse is, from 0 to 1, by how often Nave cites it. */
export async function loadRenown(): Promise<(span: Span) => number> {
  const topics = await loadNaves();
  const counts = (citations ??= countCitations(topics));
  return ({ first, last }) =>
    Math.sqrt(Math.min(1, Math.max(...counts.subarray(first, last + 1)) / MOST_CITATIONS));
}
