import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { findPrompts } from '@tertius/core/prose';
import type { Section, Sermon } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { fingerprint } from '@tertius/core/text';
import { useLibrary } from '@/hooks/library';
import { quotationsQuery } from '@/hooks/scripture';
import { queryKeys } from '@/lib/queryKeys';

/** A stretch of one section's text. */
export interface Spot {
  sectionId: string;
  start: number;
  end: number;
}

/** The quotations to verify and the prompts to fill in, in reading order. */
export function useLooseEnds(sermon: Sermon, sections: readonly Section[]) {
  const library = useLibrary();
  const queries = useQueryClient();

  async function endsOf({ id, position, body }: Section) {
    const { checks } = await queries.query(
      quotationsQuery({ text: body, earlier: [] }, sermon.passages),
    );
    const quotations = checks
      .filter(({ verify }) => verify)
      .map((check) => check.quotation ?? check.citation);
    return [
      ...quotations.map((range) => ({ ...range, kind: 'quotation' })),
      ...findPrompts(body).map((range) => ({ ...range, kind: 'prompt' })),
    ]
      .map((end) => ({ ...end, sectionId: id, position }))
      .sort((a, b) => a.start - b.start);
  }
  const endsIn = async (all: readonly Section[]) => (await Promise.all(all.map(endsOf))).flat();

  const { data: ends = [] } = useQuery({
    queryKey: queryKeys.feature(
      'looseEnds',
      sermon.passages,
      ...sections.map(({ id, body }) => id + fingerprint(body)),
    ),
    queryFn: () => endsIn(sections),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  /** Counts in what was typed a moment ago, which has moved everything after it. */
  async function readLatest() {
    library.flush();
    const doc = await library.readSermon(sermon.id);
    return doc ? endsIn(liveSections(doc)) : [];
  }

  return { ends, readLatest };
}
